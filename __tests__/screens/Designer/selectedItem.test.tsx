import { fireEvent, screen } from '@testing-library/react-native';
import {
  addProduct,
  findAdjustable,
  renderDesigner,
  saveAndGetSpec,
  selectPart,
  typeLength,
} from '../../support/designer';
import { buildStraightSpec, SINK, SINK_ITEM, SINK_SPEC } from '../../support/designerSpecs';
import { pressButton, pressControl } from '../../support/interactions';

async function renderSelectedSink(spec = SINK_SPEC) {
  const designer = await renderDesigner({ spec });
  await selectPart(SINK.name);
  return designer;
}

async function chooseOption(label: string, partName = SINK.name) {
  await pressButton(`${partName} options`);
  await pressButton(label);
}

test('a position step moves the item 1 in', async () => {
  await renderSelectedSink();

  await pressButton('Decrease Position');

  expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 9 });
});

test('a typed position moves the item there', async () => {
  await renderSelectedSink();

  await typeLength('Position', `3'6"`);

  expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 42 });
});

test('a removed item comes back with the Undo in its toast', async () => {
  await renderSelectedSink();
  await pressButton('Remove');
  expect(screen.queryByRole('adjustable', { name: SINK.name })).not.toBeOnTheScreen();

  await pressButton('Undo');

  expect(await findAdjustable(SINK.name)).toBeOnTheScreen();
});

test('the next edit dismisses the Undo of a removal, which would otherwise undo that edit', async () => {
  await renderSelectedSink();
  await pressButton('Remove');

  await pressButton('Size and shape');
  await pressButton('Increase Width');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('the elevation follows an item that moves to the back', async () => {
  await renderDesigner({ spec: buildStraightSpec({ items: [{ productSku: 'OUT-LEVITON-GFCI-20', offsetIn: 10 }] }) });
  await selectPart('Outlet');

  await chooseOption('Move to the back', 'Outlet');

  expect(await screen.findByRole('button', { name: 'Show the front' })).toBeOnTheScreen();
  expect(screen.getByLabelText('10″ from the right end')).toBeOnTheScreen();
});

test('the elevation follows an item that moves to another section', async () => {
  await renderSelectedSink(buildStraightSpec({ items: [SINK_ITEM] }, {}));

  await chooseOption('Move to right section');

  expect(await screen.findByRole('tab', { name: 'Right section, 8′' })).toBeSelected();
  expect(await findAdjustable(SINK.name)).toBeOnTheScreen();
});

test('removing an item while its position is being typed still offers Undo', async () => {
  await renderSelectedSink();
  await pressControl('adjustable', 'Position');
  fireEvent.changeText(screen.getByLabelText('Position'), '30');

  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a replacement takes the position of the item', async () => {
  const designer = await renderSelectedSink();
  await chooseOption('Replace');

  await pressButton(/^Replace with Coyote 16 in sink/);

  expect((await saveAndGetSpec(designer)).sections[0].items).toMatchObject([
    { productSku: 'SNK-COYOTE-16', offsetIn: 10 },
  ]);
});

test('a wider grill widens its plunge area in the same step', async () => {
  const designer = await renderDesigner();
  await addProduct('Sizzler Pro 32 in gas grill');
  await pressButton('Add one');
  await chooseOption('Replace', 'Grill');

  await pressButton(/^Replace with Lynx Professional 36 in/);

  expect((await saveAndGetSpec(designer)).sections[0].plunge).toMatchObject({ widthIn: 36 });
});

test('Replace offers only the other products of the same category', async () => {
  await renderSelectedSink();

  await chooseOption('Replace');

  expect(await screen.findAllByRole('button', { name: /^Replace with/ })).toHaveLength(3);
});

test('"I already own this" takes the item out of the running price', async () => {
  await renderSelectedSink();
  expect(screen.getByLabelText(/^Estimate \$5,370,/)).toBeOnTheScreen();

  await chooseOption('I already own this');

  expect(await screen.findByLabelText(/^Estimate \$5,080,/)).toBeOnTheScreen();
});
