import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** `onBack` returns false to pass the press on to the previous handler. */
function useBackHandler(onBack: () => boolean, isEnabled: boolean) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack()
    );
    return () => subscription.remove();
  }, [isEnabled]);
}

/** Replaces Android's Back while `isEnabled`, for an overlay above every screen. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  useBackHandler(() => {
    onBack();
    return true;
  }, isEnabled);
}

/**
 * Replaces Android's Back while `isEnabled` and the screen is focused, and turns
 * off the iOS back swipe, which would close the screen without calling `onBack`.
 */
export function useScreenBack(onBack: () => void, isEnabled = true): void {
  // Undefined in Forgot PIN, which is not a route.
  const navigation = useContext(NavigationContext);

  useBackHandler(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) {
      onBack();
    }
    return isFocused;
  }, isEnabled);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [isEnabled, navigation]);
}
