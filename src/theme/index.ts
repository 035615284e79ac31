import type { TextStyle } from 'react-native';

export const colors = {
  background: '#1a1a1a',
  surface: '#2a2a2a',
  surfaceRaised: '#333333',
  border: '#444444',
  outline: '#8a8a8a',
  backdrop: '#00000099',
  // Light enough for the payment summary to be read behind the PIN sheet.
  lightBackdrop: '#00000047',
  brandSurfaceStart: '#233a66',
  brandSurfaceEnd: '#1a2332',
  brandNavy: '#16233f',
  brandGold: '#f0c27b',
  text: '#ffffff',
  textSecondary: '#b3b3b3',
  textOnBrand: '#c9d6ee',
  textOnAccent: '#10192b',
  accent: '#81b0ff',
  success: '#6fd074',
  warning: '#ffb04d',
  error: '#ff8585',
} as const;

export type ColorName = Exclude<
  keyof typeof colors,
  'backdrop' | 'lightBackdrop'
>;

/** Returns the color at 13% opacity, the background of its icon or label. */
export function getTint(color: ColorName): string {
  return `${colors[color]}21`;
}

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screen: 20,
} as const;

export const radii = { control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 54, badge: 44 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const durationsMs = { short: 150, long: 250 } as const;

// Android resolves a family by file name and iOS by PostScript name. These
// values equal both, so styles select a weight by family, never by fontWeight.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  amountEntry: { fontFamily: fonts.bold, fontSize: 56, letterSpacing: -1.5 },
  balance: { fontFamily: fonts.bold, fontSize: 44, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
