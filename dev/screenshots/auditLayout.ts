import type { Page } from '@playwright/test';
import { isAppText } from './isAppText';
import { measureTextBoxes, type Bounds, type TextBox } from './measureTextBoxes';

/** Returns a line for each text that is clipped or overlaps another, and for the app's own text in an ellipsis. */
export async function auditLayout(page: Page): Promise<string[]> {
  const boxes = await page.evaluate(measureTextBoxes);
  return [
    ...boxes.filter(box => box.isTruncated && isAppText(box.text)).map(box => `truncated: "${box.text}"`),
    ...boxes.filter(box => box.isClipped).map(box => `clipped: "${box.text}"`),
    ...findOverlaps(boxes),
  ];
}

function findOverlaps(boxes: TextBox[]): string[] {
  return boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter(otherBox => otherBox.layerIndex === box.layerIndex)
      .filter(otherBox =>
        box.fragments.some(first => otherBox.fragments.some(second => areIntersecting(first, second))),
      )
      .map(otherBox => `overlap: "${box.text}" and "${otherBox.text}"`),
  );
}

function areIntersecting(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}
