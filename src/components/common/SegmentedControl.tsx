import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { useHasLargeText } from './hooks/useHasLargeText';
import { Touchable } from './Touchable';

// Below this window width, four labels in a row break inside their words.
const MIN_FOUR_COLUMN_WIDTH = 390;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isStacked = useHasLargeText();
  const { width } = useWindowDimensions();
  const isGrid =
    !isStacked && options.length > 3 && width < MIN_FOUR_COLUMN_WIDTH;
  const maxEqualColumnCount = width < MIN_FOUR_COLUMN_WIDTH ? 2 : 3;
  const hasEqualColumns = !isStacked && options.length <= maxEqualColumnCount;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isStacked && styles.stacked, isGrid && styles.grid]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              !isStacked && styles.column,
              hasEqualColumns && styles.equalColumn,
              isGrid && styles.half,
            ]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondary"
                weight="semibold"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  grid: { flexWrap: 'wrap' },
  equalColumn: { flexBasis: 0 },
  half: { flexBasis: '50%' },
  stacked: { flexDirection: 'column' },
  column: { flexGrow: 1, flexShrink: 1 },
  target: { paddingVertical: spacing.xs },
  segment: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - spacing.xs,
  },
  selected: { backgroundColor: colors.border },
});
