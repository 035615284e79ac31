import { useEffect, useMemo, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { durationsMs } from '../../../theme';
import { useReducedMotion } from './useReducedMotion';

/**
 * Slides a sheet in and out, and moves it down by `dragOffset`. `isMounted`
 * stays true until the closing animation ends.
 */
export function useSheetMotion(isOpen: boolean) {
  const { height } = useWindowDimensions();
  const [progress] = useState(() => new Animated.Value(0));
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isOpen);
  const duration = useReducedMotion() ? 0 : durationsMs.long;

  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration,
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) {
        setIsMounted(false);
      }
    });
    return () => animation.stop();
  }, [isOpen, isMounted, duration, progress]);

  useEffect(() => {
    // A sheet that unmounts during a drag receives no end of that drag.
    if (isOpen) {
      dragOffset.setValue(0);
    }
  }, [isOpen, dragOffset]);

  const translateY = useMemo(
    () =>
      Animated.add(
        progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
        dragOffset
      ),
    [progress, dragOffset, height]
  );

  return { progress, translateY, dragOffset, isMounted };
}
