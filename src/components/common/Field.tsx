import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FieldProps {
  /** Hidden from screen readers, so the control needs its own label. */
  label: string;
  hint?: string;
  /** Replaces the hint. */
  errorMessage?: string;
  children: ReactNode;
}

/** A form control, with its label above it and its hint or error under it. */
export function Field({ label, hint, errorMessage, children }: FieldProps) {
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
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });

export const fieldBoxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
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
  invalid: { borderColor: colors.error },
});
