import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Home } from '../../../api';
import { formatAmount, formatRecentTime } from '../../../utils';
import { Notice, useLanguage } from '../../common';

function findLastReceived(home: Home | undefined) {
  return home?.recentTransactions.find(
    ({ type, direction, status }) =>
      type === 'transfer' && direction === 'in' && status === 'success'
  );
}

/** Names the newest transfer that has arrived since this component mounted. */
export function ReceivedNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  // Home stays mounted under this screen, and live updates refetch its query.
  const { data: home } = api.endpoints.getHome.useQueryState();
  const [initialHome] = useState(home);
  const transfer = findLastReceived(home);
  const isKnown = initialHome?.recentTransactions.some(
    ({ id }) => id === transfer?.id
  );

  // Without initialHome, an old transfer cannot be told from a new one.
  if (!transfer || !initialHome || isKnown) {
    return null;
  }
  return (
    <Notice
      tone="success"
      message={t('scan.receive.received', {
        amount: formatAmount(transfer.amount, language),
        name: transfer.counterpartyName,
        // The date shows if a stale cache hid a transfer of an earlier day.
        time: formatRecentTime(transfer.createdAt, language),
      })}
    />
  );
}
