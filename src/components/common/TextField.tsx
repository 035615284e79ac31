import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, sizes, spacing, typography } from '../../theme';
import { Field, fieldBoxStyles } from './Field';

// A meter number must stay whole on one line at 320 points.
const MAX_INPUT_FONT_SCALE = 1.8;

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
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldBoxStyles.box,
          isFocused && fieldBoxStyles.focused,
          Boolean(errorMessage) && fieldBoxStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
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
    </Field>
  );
}

const styles = StyleSheet.create({
  // A multiline field grows with its text, and could push a button under the keyboard.
  multiline: {
    maxHeight: 160,
    paddingVertical: spacing.lg,
    textAlignVertical: 'top',
  },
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
