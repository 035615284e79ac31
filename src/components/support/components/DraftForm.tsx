import { type ReactNode, useEffect, useState } from 'react';
import { Form, useFormState } from 'react-final-form';
import { api, type TicketThread } from '../../../api';
import { useServices } from '../../../services';
import {
  selectTicketDraft,
  ticketDraftEdited,
  ticketDraftSent,
  type TicketValues,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

function DraftSaver({ id }: { id: string }) {
  const dispatch = useAppDispatch();
  const { random } = useServices();
  const { values } = useFormState<TicketValues>({
    subscription: { values: true },
  });

  useEffect(() => {
    const idempotencyKey = random.createUuid();
    dispatch(ticketDraftEdited({ id, values, idempotencyKey }));
  }, [dispatch, id, random, values]);

  return null;
}

interface DraftFormProps {
  draftId: string;
  /** Resolves to undefined after a failure, which keeps the text. */
  send: (
    values: Required<TicketValues>,
    idempotencyKey: string
  ) => Promise<TicketThread | undefined>;
  onSent?: (thread: TicketThread) => void;
  children: (submit: () => void) => ReactNode;
}

/** A form whose text stays on the device until the server has it. */
export function DraftForm({ draftId, send, onSent, children }: DraftFormProps) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectTicketDraft(state, draftId));
  const [initialValues] = useState(draft?.values);

  return (
    <Form<TicketValues>
      initialValues={initialValues}
      onSubmit={async ({ subject = '', body = '' }, form) => {
        const thread =
          draft && (await send({ subject, body }, draft.idempotencyKey));
        if (thread) {
          const { id } = thread.ticket;
          dispatch(api.util.upsertQueryData('getTicket', { id }, thread));
          dispatch(ticketDraftSent(draftId));
          form.restart({});
          onSent?.(thread);
        }
      }}
      render={({ handleSubmit }) => (
        <>
          <DraftSaver id={draftId} />
          {children(() => handleSubmit())}
        </>
      )}
    />
  );
}
