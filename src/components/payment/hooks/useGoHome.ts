import { useRootNavigation } from '../../../navigation/stack';

/** Returns a function that closes every screen above the Home tab. */
export function useGoHome(): () => void {
  const navigation = useRootNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Home' });
}
