import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangePinMutation,
  useUnlockSessionMutation,
  type Credential,
} from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import {
  isCredentialError,
  NewPinStep,
  PinChangedMessage,
  PinPrompt,
  StepScreen,
} from '../auth';
import { Button, Screen } from '../common';

export function ChangePinScreen({ navigation }: RootScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const [checkCredential] = useUnlockSessionMutation();
  const [changePin, { isSuccess }] = useChangePinMutation();
  const [currentPin, setCurrentPin] = useState<string>();

  async function submitCurrentPin(credential: Credential) {
    await checkCredential({ credential }).unwrap();
    setCurrentPin(credential.pin);
  }

  async function submitNewPin(pinChange: {
    currentPin: string;
    newPin: string;
  }) {
    try {
      await changePin({ pinChange }).unwrap();
    } catch (error) {
      if (!isCredentialError(error)) {
        throw error;
      }
      // An earlier attempt changed the PIN but lost its response, or a lock began.
    }
    setCurrentPin(undefined);
  }

  if (isSuccess) {
    return (
      <Screen
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <PinChangedMessage />
      </Screen>
    );
  }
  if (currentPin) {
    return (
      <NewPinStep
        title={t('auth.pinReset.newPinTitle')}
        onSubmit={(newPin) => submitNewPin({ currentPin, newPin })}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <StepScreen
      hasKeypad
      title={t('security.changePin.title')}
      description={t('security.changePin.description')}
      onBack={navigation.goBack}
    >
      <PinPrompt onSubmit={submitCurrentPin} />
    </StepScreen>
  );
}
