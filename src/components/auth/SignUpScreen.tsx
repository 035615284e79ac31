import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/stack';
import { useDiscardPrompt } from '../common';
import { CodeStep } from './components/CodeStep';
import { IdentityStep } from './components/IdentityStep';
import { NewPinStep } from './components/NewPinStep';
import { PhoneStep } from './components/PhoneStep';
import { useSignUp } from './hooks/useSignUp';

export function SignUpScreen(screenProps: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const flow = useSignUp(screenProps);
  const { requestLeave, discardSheet } = useDiscardPrompt({
    hasUnsavedInput: Object.values(flow.identity).some(Boolean),
    onLeave: screenProps.navigation.goBack,
  });

  switch (flow.step.name) {
    case 'phone':
      return (
        <>
          <PhoneStep
            progress={flow.progress}
            title={t('auth.signUp.title')}
            description={t('auth.signUp.description')}
            initialPhone={flow.phone}
            initialRefusal={flow.step.refusal}
            onSubmit={flow.submitPhone}
            onBack={requestLeave}
          />
          {discardSheet}
        </>
      );
    case 'code':
      return (
        <CodeStep
          progress={flow.progress}
          oneTimeCode={flow.oneTimeCode}
          onVerified={flow.acceptVerification}
          onBack={() => flow.openStep('phone')}
        />
      );
    case 'identity':
      return (
        <IdentityStep
          progress={flow.progress}
          initialValues={flow.identity}
          initialRefusal={flow.step.refusal}
          onSubmit={flow.submitIdentity}
          onBack={flow.leaveIdentity}
        />
      );
    case 'pin':
      return (
        <NewPinStep
          progress={flow.progress}
          title={t('auth.signUp.pinTitle')}
          onSubmit={flow.submitPin}
          onBack={() => flow.openStep('identity')}
        />
      );
  }
}
