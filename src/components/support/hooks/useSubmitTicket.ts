import { api, type TicketThread } from '../../../api';
import type { PickedFile } from '../../../services';
import { TRANSFER_TIMEOUT_MS } from '../utils/limits';

interface Submission {
  idempotencyKey: string;
  subject: string;
  body: string;
  transactionId?: string;
  files: PickedFile[];
}

function createForm({ subject, body, transactionId, files }: Submission) {
  const form = new FormData();
  form.append('subject', subject);
  form.append('body', body);
  if (transactionId) {
    form.append('transactionId', transactionId);
  }
  // React Native's FormData also takes a file by its URI.
  files.forEach((file) => form.append('attachments', file.formPart as Blob));
  return form;
}

// The generated createTicket would send its body as JSON.
export const useSubmitTicket = api.injectEndpoints({
  endpoints: (build) => ({
    submitTicket: build.mutation<TicketThread, Submission>({
      query: (submission) => ({
        url: '/v1/tickets',
        method: 'POST',
        body: createForm(submission),
        headers: {
          'Idempotency-Key': submission.idempotencyKey,
          'Content-Type': 'multipart/form-data',
        },
        ...(submission.files.length > 0 && { timeout: TRANSFER_TIMEOUT_MS }),
      }),
      invalidatesTags: ['Ticket'],
    }),
  }),
}).useSubmitTicketMutation;
