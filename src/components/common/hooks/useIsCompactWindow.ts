import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 640;

/** Whether the window is too short for a screen's decoration. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
