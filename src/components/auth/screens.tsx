import { Stack } from '../../navigation/stack';
import type { VerifiedPhone } from './hooks/useOneTimeCode';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** Sign in and Sign up hand a verified number to each other. */
export type AuthParamList = {
  Welcome: undefined;
  SignUp: VerifiedPhone | undefined;
  SignIn: VerifiedPhone | undefined;
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </>
);
