import { getPlaceableProduct } from '@patiowright/core';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { TOP_ANGLES } from '../../../src/scene/camera/viewAngles';
import { createDrag, findDropPosition, getDragPosition } from '../../../src/scene/interaction/drag';
import type { DragPosition, DragTarget, ViewContext } from '../../../src/scene/interaction/types';
import {
  buildViewContext,
  FRIDGE_CENTER,
  projectSectionPoint,
  SINK_CENTER,
  type SectionPoint,
} from '../../support/scene';

const CONTEXT = buildViewContext(FURNISHED_L_SPEC);
const SINK: DragTarget = { kind: 'item', itemId: 'sink' };
const FRIDGE: DragTarget = { kind: 'item', itemId: 'fridge' };
const PLUNGE: DragTarget = { kind: 'plunge', sectionId: 'section-2' };
const PLUNGE_CENTER = { sectionId: 'section-2', x: 30.5, y: 31.5, z: -15 };
const SINK_PRODUCT = getPlaceableProduct(STARTER_CATALOG, 'SNK-SUMMERSET-15');

function simulateDrag(
  context: ViewContext,
  target: DragTarget,
  path: { from: SectionPoint; to: SectionPoint },
): DragPosition | undefined {
  const drag = createDrag(context, target, projectSectionPoint(context, path.from));
  return drag && getDragPosition(context.pose, drag, projectSectionPoint(context, path.to));
}

test.each([
  { view: 'default', context: CONTEXT },
  { view: 'top', context: buildViewContext(FURNISHED_L_SPEC, TOP_ANGLES) },
])('an item follows the finger to the nearest inch in the $view view', ({ context }) => {
  const position = simulateDrag(context, SINK, { from: SINK_CENTER, to: { ...SINK_CENTER, x: SINK_CENTER.x + 10.3 } });

  expect(position).toEqual({ sectionId: 'section-1', offsetIn: 57, side: 'front' });
});

test('an item that is grabbed by its edge does not jump', () => {
  const edge = { ...SINK_CENTER, x: 48 };

  expect(simulateDrag(CONTEXT, SINK, { from: edge, to: edge })?.offsetIn).toBe(47);
});

test('an item stops at the end clearance', () => {
  expect(simulateDrag(CONTEXT, SINK, { from: SINK_CENTER, to: { ...SINK_CENTER, x: -40 } })?.offsetIn).toBe(2);
});

test('an item moves onto another section', () => {
  const position = simulateDrag(CONTEXT, SINK, { from: SINK_CENTER, to: { ...SINK_CENTER, sectionId: 'section-2' } });

  expect(position).toEqual({ sectionId: 'section-2', offsetIn: 47, side: 'front' });
});

test('an item moves onto the back of a section whose back faces the camera', () => {
  const context = buildViewContext(FURNISHED_L_SPEC, { azimuthDeg: 140, elevationDeg: 35 });

  const position = simulateDrag(context, FRIDGE, {
    from: FRIDGE_CENTER,
    to: { sectionId: 'section-2', x: 52, y: 17, z: -30 },
  });

  expect(position).toEqual({ sectionId: 'section-2', offsetIn: 40, side: 'back' });
});

test('a plunge area stays on its section', () => {
  expect(simulateDrag(CONTEXT, PLUNGE, { from: PLUNGE_CENTER, to: SINK_CENTER })).toMatchObject({
    sectionId: 'section-2',
    offsetIn: 2,
  });
});

test('an item that the design no longer has cannot be dragged', () => {
  expect(createDrag(CONTEXT, { kind: 'item', itemId: 'removed' }, { x: 0, y: 0 })).toBeUndefined();
});

test('a dropped product is centered under the finger', () => {
  const point = projectSectionPoint(CONTEXT, { ...SINK_CENTER, x: 27.5 });

  expect(findDropPosition(CONTEXT, SINK_PRODUCT, point)).toEqual({
    sectionId: 'section-1',
    offsetIn: 20,
    side: 'front',
  });
});

test('a product cannot be dropped beside the kitchen', () => {
  expect(findDropPosition(CONTEXT, SINK_PRODUCT, { x: 0, y: 0 })).toBeNull();
});
