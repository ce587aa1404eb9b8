import { fireEvent, screen } from '@testing-library/react-native';
import type { ElementType } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { AnimatedPrice } from '../../../src/components/AnimatedPrice';
import { BarButton } from '../../../src/components/BarButton';
import { DrawingLayer } from '../../../src/components/drawing/DrawingLayer';
import { HorizontalScroll } from '../../../src/components/HorizontalScroll';
import { ScreenHeader } from '../../../src/components/ScreenHeader';
import { Sheet } from '../../../src/components/Sheet';
import { StepperValue } from '../../../src/components/stepperParts/StepperValue';
import { Touchable } from '../../../src/components/Touchable';
import { KitchenCanvas } from '../../../src/scene/view/KitchenCanvas';
import { ElevationDrawing } from '../../../src/screens/Designer/elevation/ElevationDrawing';
import { SelectionRow } from '../../../src/screens/Designer/panel/SelectionRow';
import { DesignerScene } from '../../../src/screens/Designer/scene/DesignerScene';
import { renderDesigner, selectPart } from '../../support/designer';
import { SINK } from '../../support/designerSpecs';
import { holdPart } from '../../support/drags';
import { pressButton } from '../../support/interactions';

type Instance = typeof screen.root;

/** A render gives new props to the children, so these are the instances whose parent rendered during `action`. */
function listUpdatedInstances(action: () => void): Instance[] {
  const listInstances = (): Instance[] => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(listInstances().map(instance => instance.props));
  action();
  return listInstances().filter(instance => !previousProps.has(instance.props));
}

function countInstances(instances: Instance[], type: unknown): number {
  return instances.filter(instance => instance.type === type).length;
}

async function listInstancesUpdatedByDragStep() {
  await renderDesigner({ spec: FURNISHED_L_SPEC });
  const moveSink = await holdPart(SINK);
  return listUpdatedInstances(() => moveSink(1));
}

test('a drag step re-renders only the 3D view, the drawing and the selection row', async () => {
  const instances = await listInstancesUpdatedByDragStep();
  const hasUpdatedAncestor = ({ parent }: Instance): boolean =>
    parent !== null && (instances.includes(parent) || hasUpdatedAncestor(parent));

  const renderRoots = instances.filter(instance => !hasUpdatedAncestor(instance)).map(({ parent }) => parent?.type);

  expect(renderRoots).toEqual<ElementType[]>([DesignerScene, ElevationDrawing, SelectionRow]);
});

test.each([
  ['the drawing of the section or of an item', DrawingLayer.type],
  ['the 3D canvas', KitchenCanvas.type],
  ['a gesture detector', GestureDetector],
])('a drag step does not re-render %s', async (_name, component) => {
  const instances = await listInstancesUpdatedByDragStep();

  expect(countInstances(instances, component)).toBe(0);
});

async function listInstancesUpdatedByStepper(label: string) {
  const button = await screen.findByRole('button', { name: `Increase ${label}` });
  // The first edit enables Save and Undo.
  fireEvent.press(button);
  return listUpdatedInstances(() => fireEvent.press(button));
}

async function listInstancesUpdatedByStep() {
  await renderDesigner({ spec: FURNISHED_L_SPEC });
  await selectPart(SINK.name);
  return listInstancesUpdatedByStepper('Position');
}

test('a position step redraws neither the section nor any item', async () => {
  const instances = await listInstancesUpdatedByStep();

  expect(countInstances(instances, DrawingLayer.type)).toBe(0);
});

test('a position step reconfigures only the gesture of the moved item', async () => {
  const instances = await listInstancesUpdatedByStep();

  expect(countInstances(instances, GestureDetector)).toBe(1);
});

test.each([
  ['header', ScreenHeader],
  ['section chips', HorizontalScroll],
  ['running price', AnimatedPrice],
  ['action bar', BarButton],
])('a position step does not re-render the %s', async (_name, component) => {
  const instances = await listInstancesUpdatedByStep();

  expect(countInstances(instances, component)).toBe(0);
});

test('a position step re-renders no button', async () => {
  const instances = await listInstancesUpdatedByStep();

  expect(countInstances(instances, Touchable)).toBe(0);
});

async function listInstancesUpdatedByResize() {
  await renderDesigner({ spec: FURNISHED_L_SPEC });
  await pressButton('Size and shape');
  return listInstancesUpdatedByStepper('Width');
}

test('an edit in the section sheet does not redraw the elevation under it', async () => {
  const instances = await listInstancesUpdatedByResize();

  expect(countInstances(instances, ElevationDrawing)).toBe(0);
});

test('an edit in the section sheet does not re-render the sheet around its controls', async () => {
  const instances = await listInstancesUpdatedByResize();

  expect(countInstances(instances, Sheet)).toBe(0);
});

test('an edit in the section sheet re-renders only the steppers whose value changed', async () => {
  const instances = await listInstancesUpdatedByResize();

  const labels = instances.filter(({ type }) => type === StepperValue).map(({ props }) => props.label);

  expect(labels).toEqual(['Width', 'Overall length']);
});
