import { Text, type TextProps } from 'react-native';
import {
  colors,
  fonts,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

// Text that is already large grows less, so that its words still fit a line.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  balance: 1.3,
  title: 1.3,
  heading: 1.5,
  section: 1.8,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
