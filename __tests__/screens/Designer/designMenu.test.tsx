import { createDesignSpec } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { findAdjustable, renderDesigner, saveAndGetSpec, setSectionWidth } from '../../support/designer';
import { buildStraightSpec, SINK, SINK_SPEC } from '../../support/designerSpecs';
import { fillField, pressButton, pressControl } from '../../support/interactions';

async function chooseOption(label: string) {
  await pressButton('Design options');
  await pressButton(label);
}

test('a new layout adds the sections that it needs', async () => {
  await renderDesigner();
  await chooseOption('Layout');

  await pressControl('radio', 'U-shaped');

  expect(await screen.findAllByRole('tab', { name: /section/ })).toHaveLength(3);
});

test('a smaller layout says which sections it removed', async () => {
  await renderDesigner({ spec: createDesignSpec('U') });
  await chooseOption('Layout');

  await pressControl('radio', 'Island');

  expect(await screen.findByText('Removed the middle and right sections')).toBeOnTheScreen();
});

test('the fuel is changed', async () => {
  const designer = await renderDesigner();
  await chooseOption('Fuel');

  await pressControl('radio', 'Propane');

  expect((await saveAndGetSpec(designer)).fuelType).toBe('propane');
});

test('mirroring reflects the items', async () => {
  await renderDesigner({ spec: SINK_SPEC });

  await chooseOption('Mirror left to right');

  expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 71 });
});

test('a section added to a straight kitchen is selected', async () => {
  await renderDesigner();

  await chooseOption('Add a section');

  expect(await screen.findByRole('tab', { name: 'Right section, 8′' })).toBeSelected();
});

test('the selected section of a straight kitchen is removed', async () => {
  await renderDesigner({ spec: buildStraightSpec({}, { widthIn: 48 }) });

  await chooseOption('Remove left section');

  expect(await screen.findByRole('tab', { name: 'Main section, 4′' })).toBeSelected();
});

test('a new name shows in the header', async () => {
  await renderDesigner();
  await chooseOption('Rename');

  await fillField('Name', 'Poolside bar');
  await pressButton('Save name');

  expect(await screen.findByRole('heading', { name: 'Poolside bar' })).toBeOnTheScreen();
});

test('discarding changes returns to the saved version', async () => {
  await renderDesigner();
  await setSectionWidth('10');

  await chooseOption('Discard changes');

  expect(await screen.findByText('Version 1 · Saved')).toBeOnTheScreen();
});
