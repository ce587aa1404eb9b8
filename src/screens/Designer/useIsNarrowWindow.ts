import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True on small phones, where the Designer's rows leave out what a menu or a sheet also offers. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
