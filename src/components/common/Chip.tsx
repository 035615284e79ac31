import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { MAX_KEYPAD_FONT_SCALE } from './Keypad';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shares a row above a keypad: it narrows to fit, and its text grows less. */
  isDense?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDense,
}: ChipProps) {
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={isDense && styles.denseTarget}
    >
      <View
        style={[
          styles.chip,
          isDense && styles.dense,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="secondary"
          weight="medium"
          align="center"
          maxFontSizeMultiplier={isDense ? MAX_KEYPAD_FONT_SCALE : undefined}
          color={isSelected ? 'accent' : 'text'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    // Translucent, so that it stands out on a screen and on a sheet.
    backgroundColor: `${colors.text}14`,
  },
  denseTarget: { flexGrow: 1, maxWidth: 120 },
  dense: { paddingHorizontal: spacing.xs },
  selected: { backgroundColor: getTint('accent') },
});
