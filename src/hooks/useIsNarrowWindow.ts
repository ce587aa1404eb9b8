import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/typography';

const NARROW_WINDOW_WIDTH = 360;

/** True on small phones and with large text, where rows leave out what is not essential. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < NARROW_WINDOW_WIDTH;
}
