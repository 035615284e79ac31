import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/stack';
import { LinkButton, Screen } from '../common';
import { CodeStep } from './components/CodeStep';
import { PhoneStep } from './components/PhoneStep';
import { PinPrompt } from './components/PinPrompt';
import { StepScreen } from './components/StepScreen';
import { useSignIn } from './hooks/useSignIn';
import { formatUnbrokenPhone } from './utils/phone';

export function SignInScreen(screenProps: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const flow = useSignIn(screenProps);
  const { navigation, route } = screenProps;
  const { name, phone } = flow.step;

  switch (name) {
    case 'loading':
      return <Screen onBack={navigation.goBack}>{null}</Screen>;
    case 'phone':
      return (
        <PhoneStep
          title={t('auth.signIn.title')}
          description={t('auth.signIn.description')}
          initialPhone={phone}
          onSubmit={flow.submitPhone}
          onBack={navigation.goBack}
        />
      );
    case 'code':
      return (
        <CodeStep
          oneTimeCode={flow.oneTimeCode}
          onVerified={flow.acceptVerification}
          onBack={flow.returnToPhone}
        />
      );
    case 'pin':
      return (
        <StepScreen
          hasKeypad
          title={t('auth.signIn.pinTitle')}
          description={t(
            route.params?.phone === phone
              ? 'auth.signIn.existingAccount'
              : 'auth.signIn.account',
            { phone: formatUnbrokenPhone(phone) }
          )}
          headingAction={
            <LinkButton
              label={t('auth.signIn.changeNumber')}
              onPress={flow.returnToPhone}
            />
          }
          onBack={flow.returnToPhone}
        >
          <PinPrompt
            phone={phone}
            hint={t('auth.pin.hint')}
            biometricTitle={t('auth.signIn.title')}
            onSubmit={flow.submitCredential}
          />
        </StepScreen>
      );
  }
}
