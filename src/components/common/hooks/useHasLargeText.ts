import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.2;
const MAX_LARGE_FONT_SCALE = 1.5;

/** Whether the font scale requires side-by-side content to be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}

/** Whether a long word needs the window's whole width, and a few lines fill its height. */
export function useHasVeryLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_LARGE_FONT_SCALE;
}
