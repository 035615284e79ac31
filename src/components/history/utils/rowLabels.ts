import type { TFunction } from 'i18next';
import type { Transaction } from '../../../api';
import { formatAccount, getSubject, isPersonalPayment } from '../../common';

function describeRoute({ direction, destination }: Transaction, t: TFunction) {
  if (direction === 'in') {
    return t('transfer.received');
  }
  return destination && destination !== 'user'
    ? t(`transfer.destinations.${destination}`)
    : t('transfer.sent');
}

/** Leads with the person, shop, agent or product if there is one, or else the type. */
export function getRowLabels(transaction: Transaction, t: TFunction) {
  const { type, counterparty, counterpartyName, nickname } = transaction;
  const typeLabel = t(`history.types.${type}`);
  const subject = getSubject(transaction);

  if (counterpartyName && isPersonalPayment(type)) {
    return { title: counterpartyName, detail: describeRoute(transaction, t) };
  }
  // An agent's code has six digits, and would be read as the withdrawal code.
  if (counterpartyName && type === 'cashout') {
    return { title: counterpartyName, detail: typeLabel };
  }
  return subject
    ? { title: subject, detail: typeLabel }
    : {
        title: typeLabel,
        detail: nickname ?? formatAccount(type, counterparty),
      };
}
