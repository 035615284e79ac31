import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useField } from 'react-final-form';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Field, fieldBoxStyles } from './Field';
import { Touchable } from './Touchable';

interface FormSelectFieldProps<Value> {
  name: string;
  label: string;
  placeholder: string;
  requiredMessage: string;
  formatValue: (value: Value) => string | undefined;
  renderOptions: (value: Value, onSelect: (value: Value) => void) => ReactNode;
}

/** A required choice, whose options open in a sheet. */
export function FormSelectField<Value extends string | number>({
  name,
  label,
  placeholder,
  requiredMessage,
  formatValue,
  renderOptions,
}: FormSelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { input, meta } = useField<Value>(name, {
    validate: (value) => (value ? undefined : 'required'),
  });
  const valueText = input.value ? formatValue(input.value) : undefined;
  const errorMessage = meta.touched && meta.error ? requiredMessage : undefined;

  function selectOption(option: Value) {
    input.onChange(option);
    setIsOpen(false);
  }

  return (
    <Field label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}, ${valueText ?? placeholder}`}
        aria-expanded={isOpen}
        accessibilityHint={errorMessage}
        onPress={() => setIsOpen(true)}
        style={[
          fieldBoxStyles.box,
          Boolean(errorMessage) && fieldBoxStyles.invalid,
        ]}
      >
        <AppText
          weight="medium"
          color={valueText ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </AppText>
        <ChevronDown size={20} color={colors.textSecondary} />
      </Touchable>
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
      >
        {renderOptions(input.value, selectOption)}
      </BottomSheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
