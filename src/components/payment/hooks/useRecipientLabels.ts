import { useTranslation } from 'react-i18next';
import { selectUser, useAppSelector } from '../../../store';
import { preventLineBreaks } from '../../../utils';
import { formatAccount } from '../../common';
import { useNickname } from '../../recipients';
import type { PaymentDraft } from '../types';
import { useCatalog } from './useCatalog';

/** Returns the two lines that identify a payment's recipient or source. */
export function useRecipientLabels({ details, recipientName }: PaymentDraft) {
  const { t } = useTranslation();
  const { type, account, network, destination, institutionCode } =
    details.target;
  const catalog = useCatalog();
  const networkLabel = catalog.findNetworkLabel(network);
  const destinationLabel =
    destination &&
    (catalog.findInstitutionName(institutionCode) ??
      t(`transfer.destinations.${destination}`));
  const isOwnNumber = useAppSelector(selectUser)?.phone === account;
  const ownLabel = t(
    type === 'topup' ? 'payment.phone.ownMobileMoney' : 'payment.phone.own'
  );
  const nickname = useNickname(details.target);
  // The holder's name comes first, because it is what the user must check.
  const name =
    isOwnNumber && !destination ? ownLabel : (recipientName ?? nickname);
  const accountKind =
    destinationLabel ?? networkLabel ?? t(`payment.types.${type}.accountLabel`);
  const accountText = formatAccount(type, account);

  return name
    ? {
        title: name,
        subtitle: `${accountKind} · ${preventLineBreaks(accountText)}`,
      }
    : { title: accountText, subtitle: accountKind };
}
