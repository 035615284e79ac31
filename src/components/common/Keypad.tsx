import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, opacities, sizes } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export const MAX_KEYPAD_FONT_SCALE = 1.3;

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];
const COMPACT_WINDOW_HEIGHT = 700;

/** The bottom-left key: extra digits such as `000`, or an action. */
export type CornerKey =
  string | { icon: LucideIcon; label: string; onPress: () => void };

interface KeypadProps {
  onDigits: (digits: string) => void;
  onDelete: () => void;
  cornerKey?: CornerKey;
  disabled?: boolean;
}

function KeypadView({ onDigits, onDelete, cornerKey, disabled }: KeypadProps) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const keyStyle = [styles.key, isCompact && styles.compactKey];

  function renderKey(key: CornerKey, iconColor: string = colors.accent) {
    return typeof key === 'string' ? (
      <Touchable
        key={key}
        disabled={disabled}
        onPress={() => onDigits(key)}
        style={keyStyle}
      >
        <AppText
          weight="medium"
          maxFontSizeMultiplier={MAX_KEYPAD_FONT_SCALE}
          style={styles.digit}
        >
          {key}
        </AppText>
      </Touchable>
    ) : (
      <Touchable
        aria-label={key.label}
        disabled={disabled}
        onPress={() => key.onPress()}
        style={keyStyle}
      >
        <key.icon size={26} color={iconColor} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, disabled && styles.disabled]}>
      {DIGITS.map((digit) => renderKey(digit))}
      {cornerKey ? renderKey(cornerKey) : <View style={keyStyle} />}
      {renderKey('0')}
      {renderKey(
        { icon: Delete, label: t('common.deleteDigit'), onPress: onDelete },
        colors.text
      )}
    </View>
  );
}

/** With stable props, a key press does not re-render the keypad. */
export const Keypad = memo(KeypadView);

const styles = StyleSheet.create({
  keypad: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap' },
  disabled: { opacity: opacities.disabled },
  // Three times 100/3 % can exceed the row in Yoga's floats, and wrap.
  key: { width: '33.33%', minHeight: sizes.button, alignItems: 'center' },
  compactKey: { minHeight: sizes.touchTarget },
  digit: { fontSize: 26, lineHeight: 32 },
});
