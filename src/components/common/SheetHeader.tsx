import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, durationsMs, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { useReducedMotion } from './hooks/useReducedMotion';

// A drag closes the sheet beyond this distance in points, or speed in points a second.
const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;

// The title never scrolls away, so its height is limited.
const MAX_TITLE_FONT_SCALE = 1.3;

interface SheetHeaderProps {
  title: string;
  /** Receives the distance of a downward drag. */
  dragOffset: Animated.Value;
  onClose: () => void;
}

/** A sheet's handle and title, which drag it down. */
export function SheetHeader({ title, dragOffset, onClose }: SheetHeaderProps) {
  const duration = useReducedMotion() ? 0 : durationsMs.long;
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) =>
      dragOffset.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      // Also after a closing drag, because `onClose` may keep the sheet open.
      Animated.timing(dragOffset, {
        toValue: 0,
        duration,
        useNativeDriver: true,
      }).start();
      const isClosing =
        translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY;
      if (isClosing && !canceled) {
        onClose();
      }
    },
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.header}>
        <View style={styles.handle} />
        <AppText
          role="heading"
          weight="semibold"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});
