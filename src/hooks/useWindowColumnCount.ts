import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 340;

/** The number of card columns on a screen that spans the whole window. */
export function useWindowColumnCount(): number {
  return Math.max(Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH), 1);
}
