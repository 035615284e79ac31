import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.2;

/** Whether the font scale requires side-by-side content to be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
