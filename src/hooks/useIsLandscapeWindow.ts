import { useWindowDimensions } from 'react-native';

const MIN_LANDSCAPE_WINDOW_WIDTH = 940;

/** True on a tablet in landscape, where controls stand beside the picture that they act on. */
export function useIsLandscapeWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= MIN_LANDSCAPE_WINDOW_WIDTH;
}
