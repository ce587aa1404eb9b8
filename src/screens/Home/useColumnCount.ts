import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 680;

export function useColumnCount(): number {
  return useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}
