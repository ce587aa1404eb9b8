import { addKeyLabels } from '../../src/drawing/annotations/keyLabels';
import type { KeyTarget } from '../../src/drawing/annotations/keyTarget';
import { createRectangle } from '../../src/drawing/shapes';

const GRILL = { key: 'A', area: { minX: 0, maxX: 60, minY: 0, maxY: 40 } };
const DOOR = { key: 'B', area: { minX: 0, maxX: 60, minY: 40, maxY: 100 } };
/** Smaller than its key, and surrounded by the door. */
const OUTLET = { key: 'C', area: { minX: 10, maxX: 14, minY: 80, maxY: 84 } };

function getKeyY(key: string, targets: KeyTarget[]): number | undefined {
  const outlines = targets.map(({ area }) => createRectangle('product', area));
  const labels = addKeyLabels(outlines, targets).filter(primitive => primitive.kind === 'label');
  return labels.find(label => label.text === key)?.center.y;
}

test('centers a key on an item that is large enough for it', () => {
  expect(getKeyY(DOOR.key, [GRILL, DOOR])).toBe(70);
});

test('keeps a key off a dark shape that is large enough to enclose it', () => {
  const primitives = addKeyLabels([createRectangle('slab', GRILL.area)], [GRILL]);

  expect(primitives.find(primitive => primitive.kind === 'label')?.center.y).toBeGreaterThan(GRILL.area.maxY);
});

describe('when one key has no free position', () => {
  test('moves the key of an upper item above the view', () => {
    expect(getKeyY(GRILL.key, [GRILL, DOOR, OUTLET])).toBeLessThan(GRILL.area.minY);
  });

  test('moves the key of a lower item below the view', () => {
    expect(getKeyY(DOOR.key, [GRILL, DOOR, OUTLET])).toBeGreaterThan(DOOR.area.maxY);
  });
});
