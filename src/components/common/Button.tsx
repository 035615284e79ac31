import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import {
  colors,
  getTint,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../theme';
import { AppText } from './AppText';
import { useHasVeryLargeText } from './hooks/useHasLargeText';
import { Touchable } from './Touchable';

const variants = {
  primary: { backgroundColor: colors.accent, color: 'textOnAccent' },
  // Translucent, so that it stands out on a screen, a sheet and a brand card.
  secondary: { backgroundColor: `${colors.text}14`, color: 'text' },
  text: { backgroundColor: 'transparent', color: 'accent' },
  danger: { backgroundColor: getTint('error'), color: 'error' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string;
  style?: ViewProps['style'];
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  disabled = false,
  disabledReason,
  style,
  testID,
}: ButtonProps) {
  const isDisabled = disabled || Boolean(disabledReason);
  const hasRoomForIcon = !useHasVeryLargeText();
  const isFilled = variant !== 'text';
  const { backgroundColor } =
    variants[isDisabled && isFilled ? 'secondary' : variant];
  const color = isDisabled ? 'outline' : variants[variant].color;

  return (
    <View style={[styles.container, style]}>
      {disabledReason ? (
        <AppText variant="secondary" color="warning" align="center">
          {disabledReason}
        </AppText>
      ) : null}
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason}
        disabled={isDisabled || isLoading}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor }]}
        testID={testID}
      >
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {!isLoading && hasRoomForIcon && Icon && (
          <Icon size={20} color={colors[color]} />
        )}
        <AppText
          weight="semibold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, fontSize: 17 },
});
