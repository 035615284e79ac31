import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, type ColorName } from '../../theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  isFilled,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon size={24} color={colors[disabled ? 'outline' : color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colors.surface },
});
