import { useWindowDimensions } from 'react-native';

const WIDE_WINDOW_WIDTH = 680;

/** True on tablets, where pictures grow and cards form two columns. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}
