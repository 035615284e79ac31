import { useTranslation } from 'react-i18next';
import type { PinResetCap, Wallet } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { formatAmount, formatDateTime } from '../../../utils';
import { Notice, useLanguage } from '../../common';

interface WalletNoticesProps {
  wallet: Wallet;
}

export function WalletNotices({ wallet }: WalletNoticesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const contactUs = {
    label: t('support.action'),
    onPress: () => navigation.navigate('ContactUs'),
  };

  function describeCap({ limitAmount, endsAt }: PinResetCap) {
    const limit = formatAmount(limitAmount, language);
    return endsAt
      ? t('home.capUntil', { limit, date: formatDateTime(endsAt, language) })
      : t('home.capUntilVerified', { limit });
  }

  if (wallet.status !== 'active') {
    return (
      <Notice
        tone="warning"
        message={t(`errors.codes.wallet_${wallet.status}`)}
        action={contactUs}
      />
    );
  }
  return wallet.pinResetCap ? (
    <Notice message={describeCap(wallet.pinResetCap)} action={contactUs} />
  ) : null;
}
