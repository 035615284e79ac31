import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii, sizes, type ColorName } from '../../theme';
import { getInitials } from '../../utils';
import { AppText } from './AppText';

interface BadgeProps {
  color?: ColorName;
  size?: number;
}

function Circle({
  color,
  size,
  children,
}: Required<BadgeProps> & { children: ReactNode }) {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getTint(color) },
      ]}
    >
      {children}
    </View>
  );
}

export function IconBadge({
  icon: Icon,
  color = 'accent',
  size = sizes.badge,
}: BadgeProps & { icon: LucideIcon }) {
  return (
    <Circle color={color} size={size}>
      <Icon size={size / 2} color={colors[color]} />
    </Circle>
  );
}

export function Avatar({
  name,
  color = 'accent',
  size = sizes.badge,
}: BadgeProps & { name: string }) {
  return (
    <Circle color={color} size={size}>
      <AppText
        weight="semibold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
