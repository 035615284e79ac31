import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../../api';
import { useIsOffline } from '../../../store';
import { PinPad, useErrorMessage } from '../../common';
import { hasErrorCode } from '../utils/errors';
import { isPinTooSimple } from '../utils/pin';
import type { StepProgress } from './StepProgressBar';
import { StepScreen } from './StepScreen';

const TOO_SIMPLE_ERROR: ApiError = { code: 'pin_too_simple', params: {} };
const MISMATCH_ERROR = Symbol('PIN mismatch');

interface NewPinStepProps {
  title: string;
  progress?: StepProgress;
  /** Receives a PIN that was entered twice. Its rejection is shown. */
  onSubmit: (pin: string) => Promise<void>;
  onBack: () => void;
}

export function NewPinStep({
  title,
  progress,
  onSubmit,
  onBack,
}: NewPinStepProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [firstPin, setFirstPin] = useState<string>();
  const [error, setError] = useState<unknown>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  function restartEntry(cause?: unknown) {
    setFirstPin(undefined);
    setError(cause);
  }

  function choosePin(pin: string) {
    if (isPinTooSimple(pin)) {
      restartEntry(TOO_SIMPLE_ERROR);
    } else {
      setFirstPin(pin);
      setError(undefined);
    }
  }

  async function confirmPin(pin: string) {
    if (pin !== firstPin) {
      restartEntry(MISMATCH_ERROR);
      return;
    }
    setError(undefined);
    setIsSubmitting(true);
    try {
      await onSubmit(pin);
    } catch (rejection) {
      if (
        hasErrorCode(
          rejection,
          'pin_invalid',
          'pin_too_simple',
          'pin_unchanged'
        )
      ) {
        setFirstPin(undefined);
      }
      setError(rejection);
    } finally {
      setIsSubmitting(false);
    }
  }

  function goBack() {
    if (!firstPin) {
      onBack();
    } else if (!isSubmitting) {
      // During the request, Back would hide which PIN is now valid.
      restartEntry();
    }
  }

  const errorMessage =
    error === MISMATCH_ERROR
      ? t('auth.newPin.mismatch')
      : getErrorMessage(error);
  return (
    <StepScreen
      hasKeypad
      progress={progress}
      title={firstPin ? t('auth.newPin.confirmTitle') : title}
      description={t(
        firstPin ? 'auth.newPin.confirmDescription' : 'auth.newPin.description'
      )}
      onBack={goBack}
    >
      <PinPad
        // Back must not carry the confirmation's digits into the first entry.
        key={firstPin ? 'confirmation' : 'first'}
        onComplete={firstPin ? confirmPin : choosePin}
        errorMessage={error && !isOffline ? errorMessage : undefined}
        message={isOffline ? t('common.offline.disabledReason') : undefined}
        disabled={isOffline}
      />
    </StepScreen>
  );
}
