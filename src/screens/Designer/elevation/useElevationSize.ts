import type { DrawingSize } from '@patiowright/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

const WINDOW_HEIGHT_RATIO = 0.225;

export function useElevationSize(): DrawingSize {
  const { width, height } = useWindowDimensions();
  return useMemo(() => ({ width, height: Math.round(height * WINDOW_HEIGHT_RATIO) }), [width, height]);
}
