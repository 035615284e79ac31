import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme';

const MIN_HEIGHT_FOR_BADGE = 700;

interface KeypadHeadingProps {
  /** Omitted when a short window or large text leaves no room above the keypad. */
  badge: ReactNode;
  children: ReactNode;
}

/** Fills the space above a keypad, and centers `children` in it. */
export function KeypadHeading({ badge, children }: KeypadHeadingProps) {
  const { height, fontScale } = useWindowDimensions();

  return (
    <View style={styles.heading}>
      {height >= MIN_HEIGHT_FOR_BADGE * Math.max(fontScale, 1) && (
        <View style={styles.badge}>{badge}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  badge: { marginBottom: spacing.md },
});
