import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../../services';
import { useIsOffline } from '../../../store';
import { colors, spacing } from '../../../theme';
import { formatCountdown } from '../../../utils';
import {
  AppText,
  LinkButton,
  Notice,
  useCountdown,
  useErrorMessage,
} from '../../common';
import type { OneTimeCode, Verification } from '../hooks/useOneTimeCode';
import { CODE_LENGTH, extractCode } from '../utils/code';
import { hasErrorCode } from '../utils/errors';
import { formatUnbrokenPhone } from '../utils/phone';
import { CodeInput } from './CodeInput';
import { StepScreen } from './StepScreen';

interface CodeStepProps {
  oneTimeCode: OneTimeCode;
  onVerified: (verification: Verification) => void;
  onBack: () => void;
}

/** Verifies the code as soon as it is complete. */
export function CodeStep({
  oneTimeCode: { sentCode, sendCode, verifyCode },
  onVerified,
  onBack,
}: CodeStepProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { clipboard } = useServices();
  const isOffline = useIsOffline();
  const resendSeconds = useCountdown(sentCode.resendAtMs);
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [isBusy, setIsBusy] = useState(false);
  const [isResent, setIsResent] = useState(false);

  async function runRequest(request: Promise<void>) {
    setIsBusy(true);
    setIsResent(false);
    setError(undefined);
    try {
      await request;
    } catch (rejection) {
      setError(rejection);
      if (isCodeRefused(rejection)) {
        setCode('');
      }
    } finally {
      setIsBusy(false);
    }
  }

  function submitCode(completeCode: string) {
    runRequest(verifyCode(completeCode).then(onVerified));
  }

  function changeCode(text: string) {
    const nextCode = extractCode(text);
    if (isBusy || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode() {
    setCode('');
    runRequest(sendCode(sentCode.phone).then(() => setIsResent(true)));
  }

  const retryAction = {
    label: t('common.tryAgain'),
    onPress: () => submitCode(code),
  };
  return (
    <StepScreen
      title={t('auth.code.title')}
      description={t('auth.code.description', {
        phone: formatUnbrokenPhone(sentCode.phone),
      })}
      onBack={onBack}
    >
      <CodeInput
        code={code}
        hasError={isCodeRefused(error)}
        onChangeText={changeCode}
      />
      {Boolean(error) && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={code.length === CODE_LENGTH ? retryAction : undefined}
        />
      )}
      {isResent && <Notice tone="success" message={t('auth.code.resent')} />}
      <View style={styles.actions}>
        {resendSeconds > 0 ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.countdown}
          >
            {t('auth.code.resendIn', { time: formatCountdown(resendSeconds) })}
          </AppText>
        ) : (
          <LinkButton
            label={t('auth.code.resend')}
            disabled={isBusy || isOffline}
            onPress={resendCode}
          />
        )}
        <LinkButton
          icon={ClipboardPaste}
          label={t('auth.code.paste')}
          disabled={isBusy}
          onPress={() => clipboard.readText().then(changeCode)}
        />
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
        />
      )}
    </StepScreen>
  );
}

function isCodeRefused(error: unknown): boolean {
  return hasErrorCode(
    error,
    'code_incorrect',
    'code_expired',
    'code_attempts_exhausted'
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});
