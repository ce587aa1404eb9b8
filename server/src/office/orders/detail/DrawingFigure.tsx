import type { DrawingSize, DrawingView } from '@patiowright/core';
import { DrawingSvg } from '../../../documents/DrawingSvg';
import { DRAWING_PALETTE } from '../drawingPalette';

/** One drawing fills a phone's width, and two fill a desktop's column. */
export const DRAWING_SIZE: DrawingSize = { width: 360, height: 300 };

export function DrawingFigure({ title, drawing }: DrawingView) {
  return (
    <figure className="drawing">
      <figcaption className="caption">{title}</figcaption>
      <DrawingSvg drawing={drawing} palette={DRAWING_PALETTE} />
    </figure>
  );
}
