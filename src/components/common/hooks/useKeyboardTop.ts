import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Returns the window position of the keyboard's top edge, while it is open. */
export function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined
  );

  useEffect(() => {
    // Android reports the keyboard only after it has moved.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, ({ endCoordinates }) =>
        setTop(endCoordinates.screenY)
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setTop(undefined)),
      // On iOS, a screen can mount while the keyboard is already closing.
      Keyboard.addListener('keyboardDidHide', () => setTop(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // With Prefer Cross-Fade Transitions, iOS reports a closed keyboard at 0.
  return top || undefined;
}
