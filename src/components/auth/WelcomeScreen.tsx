import { Logo, Screen } from '../common';

export function WelcomeScreen() {
  return (
    <Screen>
      <Logo />
    </Screen>
  );
}
