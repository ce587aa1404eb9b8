import { estimateTextWidth, getRectangleCenter, LABEL_HEIGHT } from '../bounds';
import type { Label, Rectangle } from '../types';

/** Centers `text` along the longer side of `area`. Returns no label when the text does not fit. */
export function drawAreaNote(text: string, area: Rectangle): Label[] {
  const width = area.maxX - area.minX;
  const height = area.maxY - area.minY;
  const textWidth = estimateTextWidth(text);
  if (textWidth > Math.max(width, height) || LABEL_HEIGHT > Math.min(width, height)) {
    return [];
  }
  return [{ kind: 'label', style: 'note', text, center: getRectangleCenter(area), isVertical: textWidth > width }];
}
