import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../store';
import { PinPad, useErrorMessage } from '../../common';
import { hasErrorCode } from '../utils/errors';
import { isPinTooSimple } from '../utils/pin';
import { StepScreen } from './StepScreen';

interface NewPinStepProps {
  title: string;
  /** Receives a PIN that was entered twice. Its rejection is shown. */
  onSubmit: (pin: string) => Promise<void>;
  onBack: () => void;
}

export function NewPinStep({ title, onSubmit, onBack }: NewPinStepProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [firstPin, setFirstPin] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function restart(message?: string) {
    setFirstPin(undefined);
    setErrorMessage(message);
  }

  function choosePin(pin: string) {
    if (isPinTooSimple(pin)) {
      restart(t('errors.codes.pin_too_simple'));
    } else {
      setFirstPin(pin);
      setErrorMessage(undefined);
    }
  }

  async function confirmPin(pin: string) {
    if (pin !== firstPin) {
      restart(t('auth.newPin.mismatch'));
      return;
    }
    setErrorMessage(undefined);
    try {
      await onSubmit(pin);
    } catch (error) {
      if (hasErrorCode(error, 'pin_invalid', 'pin_too_simple')) {
        setFirstPin(undefined);
      }
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <StepScreen
      hasKeypad
      title={firstPin ? t('auth.newPin.confirmTitle') : title}
      description={t(
        firstPin ? 'auth.newPin.confirmDescription' : 'auth.newPin.description'
      )}
      onBack={() => (firstPin ? restart() : onBack())}
    >
      <PinPad
        onComplete={firstPin ? confirmPin : choosePin}
        errorMessage={errorMessage}
        message={isOffline ? t('common.offline.disabledReason') : undefined}
        disabled={isOffline}
      />
    </StepScreen>
  );
}
