import { Stack } from '../../navigation/stack';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ForgotPin: undefined;
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </>
);
