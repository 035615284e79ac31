import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BottomSheet, Chip, ListRow } from '../../common';

interface OptionChipProps<Value> {
  title: string;
  /** The label of the option that applies no filter. */
  anyLabel: string;
  anyLeading?: ReactNode;
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter chip that opens its options in a sheet. */
export function OptionChip<Value extends string>({
  title,
  anyLabel,
  anyLeading,
  options,
  value,
  onChange,
}: OptionChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const anyOption = { value: undefined, label: anyLabel, leading: anyLeading };

  return (
    <>
      <Chip
        label={selected?.label ?? anyLabel}
        isSelected={Boolean(selected)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
      >
        <View>
          {[anyOption, ...options].map((option) => (
            <ListRow
              key={option.label}
              title={option.label}
              titleColor={option.value === value ? 'accent' : undefined}
              leading={option.leading}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
