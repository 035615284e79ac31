import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../common';

export interface ChipGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Value[];
  formatOption: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  formatOption,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option}
          label={formatOption(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
