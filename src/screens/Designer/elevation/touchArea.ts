import type { Rectangle } from '@patiowright/core';
import { MIN_TOUCH_SIZE } from '../../../constants/layout';

type TouchAreaStyle = { position: 'absolute'; left: number; top: number; width: number; height: number };

/** Covers `rectangle`, enlarged around its center to the size of a thumb. */
export function getTouchAreaStyle({ minX, maxX, minY, maxY }: Rectangle): TouchAreaStyle {
  const width = Math.max(maxX - minX, MIN_TOUCH_SIZE);
  const height = Math.max(maxY - minY, MIN_TOUCH_SIZE);
  return { position: 'absolute', left: (minX + maxX - width) / 2, top: (minY + maxY - height) / 2, width, height };
}
