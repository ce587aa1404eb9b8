import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { pickSelection } from '../../../src/scene/interaction/picking';
import type { KitchenSelection, ViewContext } from '../../../src/scene/interaction/types';
import {
  buildSceneSpec,
  buildViewContext,
  FRIDGE_CENTER,
  projectSectionPoint,
  SINK_CENTER,
  type SectionPoint,
} from '../../support/scene';

const FRONT_CONTEXT = buildViewContext(FURNISHED_L_SPEC);
const BACK_VENT_CENTER = { sectionId: 'section-2', x: 13, y: 29, z: -30 };

function pickSelectionAt(context: ViewContext, point: SectionPoint): KitchenSelection | null {
  return pickSelection(context, projectSectionPoint(context, point));
}

test.each([
  { itemId: 'sink', point: SINK_CENTER },
  { itemId: 'fridge', point: FRIDGE_CENTER },
  { itemId: 'sink-door', point: { sectionId: 'section-1', x: 55, y: 14, z: 0 } },
  { itemId: 'grill', point: { sectionId: 'section-2', x: 30, y: 31, z: 0 } },
])('picks the $itemId', ({ itemId, point }) => {
  expect(pickSelectionAt(FRONT_CONTEXT, point)).toEqual({ kind: 'item', itemId });
});

test('picks an outlet from just beside it', () => {
  expect(pickSelectionAt(FRONT_CONTEXT, { sectionId: 'section-1', x: 78, y: 28, z: 0 })).toEqual({
    kind: 'item',
    itemId: 'outlet',
  });
});

test('picks a section by its raised bar', () => {
  expect(pickSelectionAt(FRONT_CONTEXT, { sectionId: 'section-1', x: 20, y: 42, z: -40 })).toEqual({
    kind: 'section',
    sectionId: 'section-1',
  });
});

test('picks an empty plunge area', () => {
  const context = buildViewContext(buildSceneSpec('island', [{ plunge: { startIn: 10, widthIn: 33, dropIn: 9 } }]));

  expect(pickSelectionAt(context, { sectionId: 'section-1', x: 25, y: 27, z: -10 })).toEqual({
    kind: 'plunge',
    sectionId: 'section-1',
  });
});

test('picks an item on the back from behind', () => {
  const context = buildViewContext(FURNISHED_L_SPEC, { azimuthDeg: 170, elevationDeg: 20 });

  expect(pickSelectionAt(context, BACK_VENT_CENTER)).toEqual({ kind: 'item', itemId: 'left-vent' });
});

test('does not pick an item that the kitchen hides', () => {
  expect(pickSelectionAt(FRONT_CONTEXT, BACK_VENT_CENTER)).not.toMatchObject({ itemId: 'left-vent' });
});

test('picks nothing on the patio', () => {
  expect(pickSelectionAt(FRONT_CONTEXT, { sectionId: 'section-2', x: 50, y: 0, z: 50 })).toBeNull();
});
