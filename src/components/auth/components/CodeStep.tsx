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
  FieldError,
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
import type { StepProgress } from './StepProgressBar';
import { StepScreen } from './StepScreen';

interface CodeStepProps {
  oneTimeCode: OneTimeCode;
  progress?: StepProgress;
  onVerified: (verification: Verification) => void;
  onBack: () => void;
}

/** Verifies the code as soon as it is complete. */
export function CodeStep({
  oneTimeCode: { sentCode, sendCode, verifyCode },
  progress,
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

  function renderResendAction() {
    if (isBusy) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
        />
      );
    }
    return resendSeconds > 0 ? (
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
        disabled={isOffline}
        onPress={resendCode}
      />
    );
  }

  return (
    <StepScreen
      title={t('auth.code.title')}
      description={t('auth.code.description', {
        phone: formatUnbrokenPhone(sentCode.phone),
      })}
      progress={progress}
      onBack={onBack}
    >
      {/* Compact, so that an error and the actions fit above the keyboard. */}
      <View style={styles.field}>
        <CodeInput
          code={code}
          hasError={isCodeRefused(error)}
          onChangeText={changeCode}
        />
        {Boolean(error) && <FieldError message={getErrorMessage(error)} />}
        <View style={styles.actions}>
          {renderResendAction()}
          {error && code.length === CODE_LENGTH ? (
            <LinkButton
              label={t('common.tryAgain')}
              onPress={() => submitCode(code)}
            />
          ) : (
            <LinkButton
              icon={ClipboardPaste}
              label={t('auth.code.paste')}
              disabled={isBusy}
              onPress={() => clipboard.readText().then(changeCode)}
            />
          )}
        </View>
        {isResent && <Notice tone="success" message={t('auth.code.resent')} />}
      </View>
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
  field: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});
