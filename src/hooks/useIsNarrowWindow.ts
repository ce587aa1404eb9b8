import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const NARROW_WINDOW_WIDTH = 360;

/** True on small phones and with large text, where rows leave out what is not essential. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width / useFontScale() < NARROW_WINDOW_WIDTH;
}
