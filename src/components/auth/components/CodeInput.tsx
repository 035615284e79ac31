import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText } from '../../common';
import { CODE_LENGTH } from '../utils/code';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** One box per digit, under a single input that takes typing, paste and autofill. */
export function CodeInput({ code, hasError, onChangeText }: CodeInputProps) {
  const { t } = useTranslation();

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.currentBox,
              hasError && styles.invalidBox,
            ]}
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={onChangeText}
        autoFocus
        // Android draws the caret's handle in its own window, at full opacity.
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  currentBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  // iOS delivers no touch to a view with an opacity of 0.01 or less.
  // The text is tiny, so that a tap on any box leaves the caret at its end.
  input: { opacity: 0.02, color: colors.surface, fontSize: 1 },
});
