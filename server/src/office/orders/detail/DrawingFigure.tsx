import type { DrawingPalette, DrawingSize, DrawingView } from '@patiowright/core';
import { DrawingSvg } from '../../../documents/DrawingSvg';

/** One drawing fills a phone's width, and two fill a desktop's column. */
export const DRAWING_SIZE: DrawingSize = { width: 360, height: 300 };

const PALETTE: DrawingPalette = {
  ink: 'var(--text)',
  paper: 'var(--surface)',
  structure: 'var(--surface-muted)',
  recess: 'var(--border)',
  dimension: 'var(--dimension)',
  note: 'var(--text-secondary)',
};

export function DrawingFigure({ title, drawing }: DrawingView) {
  return (
    <figure className="drawing">
      <figcaption className="caption">{title}</figcaption>
      <DrawingSvg drawing={drawing} palette={PALETTE} />
    </figure>
  );
}
