import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected = false }: ChipProps) {
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="secondary"
          weight="medium"
          align="center"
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
  selected: { backgroundColor: getTint('accent') },
});
