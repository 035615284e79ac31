import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True under the lock screen, where a result must not be read aloud. */
export const IsCoveredContext = createContext(false);

/** Announces `message` to the screen reader whenever it changes on a visible screen. */
export function useAnnouncement(message: string | undefined): void {
  const isCovered = useContext(IsCoveredContext);
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && !isCovered && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isCovered, message, navigation]);
}
