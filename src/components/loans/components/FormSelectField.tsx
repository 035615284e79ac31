import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText, FieldError, BottomSheet, Touchable } from '../../common';
import { OptionGrid, type OptionGridProps } from './OptionGrid';

interface FormSelectFieldProps<Value> extends Omit<
  OptionGridProps<Value>,
  'value' | 'onChange'
> {
  name: string;
}

/** A required choice, whose options open in a sheet. */
export function FormSelectField<Value extends string | number>({
  name,
  ...groupProps
}: FormSelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { input, meta } = useField<Value>(name, {
    validate: (value) => (value ? undefined : 'required'),
  });
  const { label, formatOption } = groupProps;
  const text = input.value ? formatOption(input.value) : t('loans.choose');
  const hasError = Boolean(meta.touched && meta.invalid);

  function selectOption(option: Value) {
    input.onChange(option);
    setIsOpen(false);
  }

  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="secondary"
        weight="medium"
        color="textSecondary"
      >
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.box, hasError && styles.invalid]}
      >
        <AppText
          weight="medium"
          color={input.value ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {text}
        </AppText>
        <ChevronDown size={20} color={colors.textSecondary} />
      </Touchable>
      {hasError && <FieldError message={t('loans.choiceRequired')} />}
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
      >
        <OptionGrid
          {...groupProps}
          value={input.value}
          onChange={selectOption}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
});
