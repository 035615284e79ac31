import { useRootNavigation } from '../../../navigation/stack';
import { selectUser, useAppSelector } from '../../../store';

/** Returns a function that closes every screen above Home, or a guest's Welcome. */
export function useGoHome(): () => void {
  const navigation = useRootNavigation();
  const isGuest = !useAppSelector(selectUser);
  return () =>
    isGuest
      ? navigation.popTo('Welcome')
      : navigation.popTo('Tabs', { screen: 'Home' });
}
