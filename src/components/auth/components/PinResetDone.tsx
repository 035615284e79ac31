import { useTranslation } from 'react-i18next';
import { useGetHomeQuery } from '../../../api';
import { formatAmount, formatDateTime } from '../../../utils';
import {
  Button,
  ErrorNotice,
  Notice,
  Screen,
  useScreenBack,
  useLanguage,
} from '../../common';
import { hasErrorCode } from '../utils/errors';
import { HelpButton } from './HelpButton';
import { PinChangedMessage } from './PinChangedMessage';

interface PinResetDoneProps {
  /** Why the sign-in with the new PIN failed, if it did. */
  signInError?: unknown;
  onClose: () => void;
}

export function PinResetDone({ signInError, onClose }: PinResetDoneProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const home = useGetHomeQuery(undefined, { skip: Boolean(signInError) });
  // The cached response predates the reset.
  const cap =
    home.isSuccess && !home.isFetching
      ? home.data.wallet.pinResetCap
      : undefined;
  useScreenBack(onClose);

  return (
    <Screen
      headerAction={<HelpButton />}
      footer={<Button label={t('common.continue')} onPress={onClose} />}
    >
      <PinChangedMessage isSignedOut={Boolean(signInError)} />
      {hasErrorCode(signInError, 'account_locked') && (
        <ErrorNotice error={signInError} />
      )}
      <Notice
        tone="warning"
        message={
          cap
            ? t(
                cap.endsAt
                  ? 'auth.pinReset.capUntilDate'
                  : 'auth.pinReset.capUntilVerified',
                {
                  amount: formatAmount(cap.limitAmount, language),
                  date: cap.endsAt && formatDateTime(cap.endsAt, language),
                }
              )
            : t('auth.pinReset.capRule')
        }
      />
    </Screen>
  );
}
