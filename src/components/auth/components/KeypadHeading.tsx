import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme';

const MIN_HEIGHT_FOR_BADGE = 700;

interface KeypadHeadingProps {
  /** Omitted in a short window, which the keypad fills. */
  badge: ReactNode;
  children: ReactNode;
}

/** Fills the space above a keypad, and centers `children` in it. */
export function KeypadHeading({ badge, children }: KeypadHeadingProps) {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.heading}>
      {height >= MIN_HEIGHT_FOR_BADGE && (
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
