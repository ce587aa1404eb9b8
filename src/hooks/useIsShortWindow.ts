import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 680;

/** True on small phones, where illustrations shrink to keep the main action in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
