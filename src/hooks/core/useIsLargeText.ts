import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.2;

/** Whether the system's text size is too large for dense side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
