import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** True at the system text sizes where parts that stand side by side must be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
