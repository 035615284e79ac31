import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The query is asynchronous. The last result lets a component that animates on
// mount honor the setting in its first frame.
let lastKnownValue = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownValue);

  useEffect(() => {
    function handleChange(value: boolean) {
      lastKnownValue = value;
      setIsReduced(value);
    }
    AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      handleChange
    );
    return () => subscription.remove();
  }, []);

  return isReduced;
}
