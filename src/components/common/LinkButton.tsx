import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { useHasLargeText } from './hooks/useHasLargeText';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  disabled?: boolean;
}

/** A compact inline action, such as See all, Change or Copy. */
export function LinkButton({
  label,
  onPress,
  icon: Icon,
  disabled,
}: LinkButtonProps) {
  const iconSize = useHasLargeText() ? 22 : 16;
  const color = disabled ? 'outline' : 'accent';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.link}
    >
      {Icon && <Icon size={iconSize} color={colors[color]} />}
      <AppText
        variant="secondary"
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
