import { api, type PaymentTarget, type SavedRecipientKind } from '../../../api';
import { useAppSelector } from '../../../store';

const { listSavedRecipients } = api.endpoints;
const selectList = listSavedRecipients.select();

/** Refetches the saved recipients after each payment, for their tokens offline. */
export function useSavedRecipientsCache() {
  const hasRecipients = useAppSelector((state) =>
    Boolean(selectList(state).data?.savedRecipients.length)
  );
  listSavedRecipients.useQuerySubscription(undefined, {
    skip: !hasRecipients,
    refetchOnMountOrArgChange: false,
  });
}

/** Returns the cached nickname of a payment's account. */
export function useNickname({ account, institutionCode }: PaymentTarget) {
  return useAppSelector(
    (state) =>
      selectList(state).data?.savedRecipients.find(
        (saved) =>
          saved.account === account && saved.institutionCode === institutionCode
      )?.nickname
  );
}

export function useHasSavedRecipient(kind: SavedRecipientKind) {
  return useAppSelector((state) =>
    Boolean(
      selectList(state).data?.savedRecipients.some(
        (saved) => saved.kind === kind
      )
    )
  );
}
