import type { DrawingSize } from '@patiowright/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIDE_CARD_OUTER_WIDTH, SIDE_CARD_WIDTH } from '../../../components/design/SideCard';
import { useIsLandscapeWindow } from '../../../hooks/useIsLandscapeWindow';

/** The visible part of the elevation. `windowX` is the position of its left edge in the window. */
export type ElevationViewport = DrawingSize & { windowX: number };

const WINDOW_HEIGHT_RATIOS = { portrait: 0.225, landscape: 0.28 };

export function useElevationSize(): ElevationViewport {
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscapeWindow();
  return useMemo(
    () =>
      isLandscape
        ? {
            windowX: width - SIDE_CARD_OUTER_WIDTH,
            width: SIDE_CARD_WIDTH,
            height: Math.round(height * WINDOW_HEIGHT_RATIOS.landscape),
          }
        : { windowX: 0, width, height: Math.round(height * WINDOW_HEIGHT_RATIOS.portrait) },
    [isLandscape, width, height],
  );
}
