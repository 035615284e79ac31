import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, durationsMs, getTint, radii, spacing } from '../../theme';
import { useIsCompactWindow } from './hooks/useIsCompactWindow';
import { useReducedMotion } from './hooks/useReducedMotion';
import { statusColors } from './StatusBadge';

const icons = { success: Check, failed: X, reversed: Undo2 };

export type FinalStatus = keyof typeof icons;

export function ReceiptBadge({ status }: { status: FinalStatus }) {
  const [scale] = useState(() => new Animated.Value(0.6));
  const duration = useReducedMotion() ? 0 : durationsMs.long;
  const iconSize = useIsCompactWindow() ? 22 : 40;
  const Icon = icons[status];
  const color = statusColors[status];

  useEffect(() => {
    const animation = Animated.timing(scale, {
      toValue: 1,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scale, duration]);

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.halo,
        {
          padding: iconSize / 4,
          backgroundColor: getTint(color),
          transform: [{ scale }],
        },
      ]}
    >
      <View
        style={[
          styles.disc,
          { padding: iconSize * 0.4, backgroundColor: colors[color] },
        ]}
      >
        <Icon size={iconSize} strokeWidth={3} color={colors.background} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: { marginBottom: spacing.sm, borderRadius: radii.pill },
  disc: { borderRadius: radii.pill },
});
