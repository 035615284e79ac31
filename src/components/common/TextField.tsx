import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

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
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          keyboardAppearance="dark"
          placeholderTextColor={colors.outline}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
    // Translucent, so that it stands out on a screen and on a sheet.
    backgroundColor: `${colors.text}12`,
  },
  focused: { borderColor: colors.accent },
  // A multiline field grows with its text, and could push a button under the keyboard.
  multiline: {
    maxHeight: 160,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typography.body.fontSize,
  },
});
