import { getPlaceableProduct } from '@patiowright/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FURNISHED_L_SPEC } from '../../../dev/sampleDesigns';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import type { ScreenPoint } from '../../../src/scene/camera/types';
import { TOP_ANGLES } from '../../../src/scene/camera/viewAngles';
import type { DragTarget } from '../../../src/scene/interaction/types';
import { KitchenView } from '../../../src/scene/view/KitchenView';
import type { KitchenViewHandle, KitchenViewProps } from '../../../src/scene/view/types';
import type { GraphicsCanvasProps } from '../../../src/services/graphics';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { changeAppState, createPhone } from '../../support/phone';
import { renderComponent } from '../../support/renderComponent';
import { buildViewContext, projectSectionPoint, SINK_CENTER, VIEW_SIZE } from '../../support/scene';

const SINK: DragTarget = { kind: 'item', itemId: 'sink' };

async function renderKitchenView(overrides: Partial<KitchenViewProps> = {}) {
  const phone = await createPhone();
  const Canvas = jest.fn<null, [GraphicsCanvasProps]>(() => null);
  const props = {
    ref: createRef<KitchenViewHandle>(),
    onSelect: jest.fn(),
    dragHandlers: { onStart: jest.fn(), onMove: jest.fn(), onEnd: jest.fn(), onCancel: jest.fn() },
  };
  renderComponent(
    <ServicesContext value={{ ...phone, graphics: { ...phone.graphics, Canvas } }}>
      <KitchenView spec={FURNISHED_L_SPEC} catalog={STARTER_CATALOG} {...props} {...overrides} />
    </ServicesContext>,
  );
  fireEvent(await screen.findByRole('img', { name: '3D view of the kitchen' }), 'layout', {
    nativeEvent: { layout: VIEW_SIZE },
  });
  return { ...props, getFrameloop: () => Canvas.mock.lastCall?.[0].frameloop };
}

function getSinkPoint(shiftIn = 0): ScreenPoint {
  return projectSectionPoint(buildViewContext(FURNISHED_L_SPEC), { ...SINK_CENTER, x: SINK_CENTER.x + shiftIn });
}

/** Pans from the sink along its section, through each of `shiftsIn`. */
async function panFromSink(testId: string, shiftsIn: number[], finalState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...getSinkPoint(), state: State.BEGAN },
      { ...getSinkPoint(), state: State.ACTIVE },
      ...shiftsIn.map(shiftIn => getSinkPoint(shiftIn)),
      { state: finalState },
    ]),
  );
}

test('a tap selects the item under it', async () => {
  const { onSelect } = await renderKitchenView();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('kitchen-tap'), [{ ...getSinkPoint(), state: State.ACTIVE }]),
  );

  expect(onSelect).toHaveBeenCalledWith(SINK);
});

test('a drag reports a move only when the inch changes', async () => {
  const { dragHandlers } = await renderKitchenView({ selection: SINK });

  await panFromSink('kitchen-pan', [0.2, 0.9, 1.2, 2]);

  expect(dragHandlers.onMove.mock.calls.map(([, position]) => position.offsetIn)).toEqual([48, 49]);
});

test('a drag ends at its last position', async () => {
  const { dragHandlers } = await renderKitchenView({ selection: SINK });

  await panFromSink('kitchen-pan', [5, 10]);

  expect(dragHandlers.onEnd).toHaveBeenCalledWith(SINK, { sectionId: 'section-1', offsetIn: 57, side: 'front' });
});

test('a drag that the system interrupts is cancelled instead of ended', async () => {
  const { dragHandlers } = await renderKitchenView({ selection: SINK });

  await panFromSink('kitchen-pan', [5], State.CANCELLED);

  expect(dragHandlers.onCancel).toHaveBeenCalledTimes(1);
  expect(dragHandlers.onEnd).not.toHaveBeenCalled();
});

test('a pan does not drag an item that is not selected', async () => {
  const { dragHandlers } = await renderKitchenView();

  await panFromSink('kitchen-pan', [5]);

  expect(dragHandlers.onStart).not.toHaveBeenCalled();
});

test('a long press drags an item that is not selected', async () => {
  const { dragHandlers } = await renderKitchenView();

  await panFromSink('kitchen-long-press-pan', [5]);

  expect(dragHandlers.onStart).toHaveBeenCalledWith(SINK);
});

test.each([
  { name: 'an item', target: SINK, expectedLabels: ['47″', '34″', '19″', '18″'] },
  {
    name: 'a plunge area',
    target: { kind: 'plunge', sectionId: 'section-2' } as const,
    expectedLabels: ['14″', '37″'],
  },
])('the drag preview of $name shows its distances', async ({ target, expectedLabels }) => {
  await renderKitchenView({ dragPreview: { target, spec: FURNISHED_L_SPEC, isBlocked: false } });

  const labels = screen.getAllByText(/″$/, { includeHiddenElements: true });

  expect(labels.map(label => label.props.children)).toEqual(expectedLabels);
});

test('a drop position follows the current view', async () => {
  const { ref } = await renderKitchenView();
  const windowPoint = projectSectionPoint(buildViewContext(FURNISHED_L_SPEC, TOP_ANGLES), SINK_CENTER);

  ref.current?.showTopView();

  const position = ref.current?.findDropPosition(windowPoint, getPlaceableProduct(STARTER_CATALOG, 'SNK-SUMMERSET-15'));
  expect(position).toMatchObject({ sectionId: 'section-1', offsetIn: 47 });
});

test('three is not evaluated until the canvas mounts its children', async () => {
  await renderKitchenView();

  // three defines this global when it is evaluated.
  expect('__THREE__' in globalThis).toBe(false);
});

test('there is no thumbnail before the scene has loaded', async () => {
  const { ref } = await renderKitchenView();

  await expect(ref.current?.captureThumbnail()).resolves.toBeNull();
});

test('drawing stops in the background', async () => {
  const { getFrameloop } = await renderKitchenView();

  await changeAppState('background');

  expect(getFrameloop()).toBe('never');
});

test('drawing resumes in the foreground', async () => {
  const { getFrameloop } = await renderKitchenView();
  await changeAppState('background');

  await changeAppState('active');

  expect(getFrameloop()).toBe('demand');
});
