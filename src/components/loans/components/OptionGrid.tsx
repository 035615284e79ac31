import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii, spacing } from '../../../theme';
import { AppText, Touchable, useHasLargeText } from '../../common';

const CELL_MARGIN = 3;

export interface OptionGridProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Value[];
  formatOption: (option: Value) => string;
  /** Halved for large text. */
  columnCount: number;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionGrid<Value extends string | number>({
  label,
  options,
  formatOption,
  columnCount,
  value,
  onChange,
}: OptionGridProps<Value>) {
  const cellsPerRow = Math.ceil(columnCount / (useHasLargeText() ? 2 : 1));
  // Rounded down: Yoga wraps a row whose floats add up to more than its width.
  const cellWidthPercent = Math.floor(9_999 / cellsPerRow) / 100;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={{ width: `${cellWidthPercent}%` }}
        >
          <View style={[styles.cell, option === value && styles.selected]}>
            <AppText
              variant="secondary"
              weight="medium"
              align="center"
              color={option === value ? 'accent' : 'text'}
            >
              {formatOption(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_MARGIN,
  },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    margin: CELL_MARGIN,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint('accent') },
});
