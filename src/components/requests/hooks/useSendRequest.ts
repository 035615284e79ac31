import { useRef } from 'react';
import {
  useCreatePaymentRequestMutation,
  type PaymentDetails,
} from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { useServices } from '../../../services';

export function useSendRequest() {
  const navigation = useRootNavigation();
  const { random } = useServices();
  const [createRequest, { isLoading, error }] =
    useCreatePaymentRequestMutation();
  // A draft keeps its key, so a retry after a lost response asks only once.
  const keysByDraft = useRef(new Map<string, string>()).current;

  async function sendRequest({ target, amount, note = '' }: PaymentDetails) {
    const draft = { payerPhone: target.account, amount, reason: note };
    const draftText = JSON.stringify(draft);
    const key = keysByDraft.get(draftText) ?? random.createUuid();
    keysByDraft.set(draftText, key);

    const { data } = await createRequest({
      'Idempotency-Key': key,
      paymentRequestDraft: draft,
    });
    if (data && navigation.isFocused()) {
      navigation.popTo('Requests', {
        role: 'requester',
        sentToName: data.counterpartyName,
      });
    }
  }

  return { sendRequest, isLoading, error };
}
