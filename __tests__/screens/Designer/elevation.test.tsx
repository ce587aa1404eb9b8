import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { findAdjustable, renderDesigner, saveAndGetSpec, selectPart } from '../../support/designer';
import { buildStraightSpec, SINK, SINK_ITEM, SINK_SPEC } from '../../support/designerSpecs';
import { dragPart, holdPart } from '../../support/drags';
import { pressButton } from '../../support/interactions';

describe('dragging an item', () => {
  test('a sink dragged from 10 in to 40 in returns to 10 in with one Undo', async () => {
    await renderDesigner({ spec: SINK_SPEC });
    await dragPart(SINK, 30);
    expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 40 });

    await pressButton('Undo last change');

    expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 10 });
  });

  test('Redo repeats an undone drag', async () => {
    await renderDesigner({ spec: SINK_SPEC });
    await dragPart(SINK, 30);
    await pressButton('Undo last change');

    await pressButton('Redo');

    expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 40 });
  });

  test('stops 2 in from the end of the section', async () => {
    await renderDesigner({ spec: SINK_SPEC });

    await dragPart(SINK, 200);

    expect(screen.getByLabelText('2″ from the right end')).toBeOnTheScreen();
  });

  test('plays one haptic tick for each inch', async () => {
    const { phone } = await renderDesigner({ spec: SINK_SPEC });
    const moveSink = await holdPart(SINK);
    phone.deviceLog.haptics.length = 0;

    for (const distanceIn of [0.2, 0.9, 1.2, 2]) {
      moveSink(distanceIn);
    }

    expect(phone.deviceLog.haptics).toEqual(['selection', 'selection']);
  });

  test('changes nothing when the system cancels the gesture', async () => {
    await renderDesigner({ spec: SINK_SPEC });

    await dragPart(SINK, 30, State.CANCELLED);

    expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 10 });
  });

  test('is cancelled when a second finger switches the side', async () => {
    await renderDesigner({ spec: SINK_SPEC });
    await holdPart(SINK);

    await pressButton('Show the back');

    expect(screen.queryByLabelText(/from the left end/)).not.toBeOnTheScreen();
  });

  test('follows the finger on the back, where the section is mirrored', async () => {
    const designer = await renderDesigner({ spec: SINK_SPEC });
    await pressButton('Show the back');

    await dragPart(SINK, 5);

    expect((await saveAndGetSpec(designer)).sections[0].items[0].offsetIn).toBe(5);
  });
});

describe('dragging an item toward another', () => {
  const spec = buildStraightSpec({ items: [SINK_ITEM, { productSku: 'BRN-BLAZE-DOUBLE', offsetIn: 50 }] });

  test('shows the distance between the two', async () => {
    await renderDesigner({ spec });
    const moveSink = await holdPart(SINK);

    moveSink(20);

    expect(screen.getByLabelText('5″ from the side burner')).toBeOnTheScreen();
  });

  test('names what blocks the position before the finger is released', async () => {
    await renderDesigner({ spec });
    const moveSink = await holdPart(SINK);

    moveSink(35);

    expect(screen.getByText('That spot is taken by the side burner.')).toBeOnTheScreen();
  });

  test('returns the item to its start when it is released on a blocked position', async () => {
    const { phone } = await renderDesigner({ spec });

    await dragPart(SINK, 35);

    expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 10 });
    expect(phone.deviceLog.haptics.at(-1)).toBe('error');
  });

  test('offers to move a fixture out of the way', async () => {
    const fridge = { id: 'fridge', name: 'Refrigerator', widthIn: 24 };
    const items = [
      { id: fridge.id, productSku: 'FRG-COYOTE-24', offsetIn: 4 },
      { productSku: 'OUT-LEVITON-GFCI-20', offsetIn: 50 },
    ];
    await renderDesigner({ spec: buildStraightSpec({ items }) });
    await dragPart(fridge, 36);

    await pressButton('Move the outlet');

    expect(await findAdjustable(fridge.name)).toHaveAccessibilityValue({ now: 40 });
  });
});

describe('the plunge area', () => {
  const plunge = { id: 'section-1-plunge', name: 'Plunge area', widthIn: 33 };
  const spec = buildStraightSpec({
    plunge: { startIn: 20, widthIn: 33, dropIn: 9 },
    items: [{ productSku: 'GRL-BLAZE-LTE-32', offsetIn: 20 }],
  });

  test('carries its grill when it is dragged', async () => {
    await renderDesigner({ spec });

    await dragPart(plunge, 12);

    expect(await findAdjustable('Grill')).toHaveAccessibilityValue({ now: 32 });
  });

  test.each([
    { edge: 'minX', distanceIn: -6, expectedPlunge: { startIn: 14, widthIn: 39 } },
    { edge: 'maxX', distanceIn: 6, expectedPlunge: { startIn: 20, widthIn: 39 } },
  ])('is resized by its $edge handle', async ({ edge, distanceIn, expectedPlunge }) => {
    const designer = await renderDesigner({ spec });
    await selectPart(plunge.name);

    await dragPart({ ...plunge, id: `${plunge.id}-${edge}` }, distanceIn);

    expect((await saveAndGetSpec(designer)).sections[0].plunge).toMatchObject(expectedPlunge);
  });
});

test('a screen reader moves an item by the inch', async () => {
  await renderDesigner({ spec: SINK_SPEC });

  fireEvent(await findAdjustable(SINK.name), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ text: '11″ from the left' });
});

test('an empty section leads to the catalog', async () => {
  await renderDesigner();

  await pressButton('Add a grill, sink or door');

  expect(await screen.findByRole('heading', { name: 'Add to main section' })).toBeOnTheScreen();
});
