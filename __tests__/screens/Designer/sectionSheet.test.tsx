import { createDesignSpec, type DesignSpec } from '@patiowright/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { findAdjustable, renderDesigner, saveAndGetSpec, typeLength } from '../../support/designer';
import { buildStraightSpec, SINK, SINK_ITEM } from '../../support/designerSpecs';
import { pressButton, pressControl } from '../../support/interactions';

async function renderSectionSheet(spec: DesignSpec = createDesignSpec('straight')) {
  const designer = await renderDesigner({ spec });
  await pressButton('Size and shape');
  return designer;
}

describe('size', () => {
  test.each([`10'6"`, `10'-6"`, '10’6”'])('a width typed as %s is 126 in', async text => {
    await renderSectionSheet();

    await typeLength('Width', text);

    expect(await findAdjustable('Width')).toHaveAccessibilityValue({ now: 126 });
  });

  test('a width typed as abc shows a message and leaves the width unchanged', async () => {
    await renderSectionSheet();

    await typeLength('Width', 'abc');

    expect(screen.getByText('Enter a length such as 36″ or 8′6″.')).toBeOnTheScreen();
    expect(await findAdjustable('Width')).toHaveAccessibilityValue({ now: 96 });
  });

  test('a width that is still being typed is applied when the sheet closes', async () => {
    await renderSectionSheet();
    await pressControl('adjustable', 'Width');
    fireEvent.changeText(screen.getByLabelText('Width'), '10');

    await pressButton('Close');

    expect(await screen.findByRole('tab', { name: 'Main section, 10′' })).toBeOnTheScreen();
  });

  test('the running price and the overall size follow an edit while the sheet is open', async () => {
    await renderSectionSheet();

    await typeLength('Width', '10');

    expect(screen.getByLabelText('Estimate $6,310, overall size 10′ × 2′6″')).toBeOnTheScreen();
  });

  test('an overall length sets the width that remains beside the corner', async () => {
    await renderSectionSheet(createDesignSpec('L'));

    await typeLength('Overall length', '12');

    expect(await findAdjustable('Width')).toHaveAccessibilityValue({ now: 114 });
  });

  test('the height and the depth are saved', async () => {
    const designer = await renderSectionSheet();

    await pressButton('Increase Height');
    await pressButton('Decrease Depth');

    expect((await saveAndGetSpec(designer)).sections[0]).toMatchObject({ heightIn: 37, depthIn: 29 });
  });

  test('a held stepper is one undo step', async () => {
    await renderSectionSheet(buildStraightSpec({ widthIn: 237 }));
    const button = await screen.findByRole('button', { name: 'Increase Width' });
    fireEvent(button, 'longPress');
    await screen.findByText('Sections can be up to 20 ft wide.');
    fireEvent(button, 'pressOut');

    await pressButton('Undo last change');

    expect(await findAdjustable('Width')).toHaveAccessibilityValue({ now: 237 });
  });
});

describe('narrowing a section past an item', () => {
  const spec = buildStraightSpec({ items: [{ ...SINK_ITEM, offsetIn: 70 }] });

  test('names the item and moves nothing', async () => {
    await renderSectionSheet(spec);

    await typeLength('Width', '60');

    expect(screen.getByText('The sink would no longer fit.')).toBeOnTheScreen();
    expect(screen.getByText('Version 1 · Saved')).toBeOnTheScreen();
  });

  test('slides the item with one tap on the suggested fix', async () => {
    await renderSectionSheet(spec);
    await typeLength('Width', '60');

    await pressButton(/^Slide/);
    await pressButton('Close');

    expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 43 });
  });
});

describe('shape', () => {
  test.each([
    { feature: 'Raised bar', stepper: 'Bar height', expectedSection: { stepUp: { heightIn: 7, depthIn: 6 } } },
    { feature: 'Seating overhang', stepper: 'Overhang depth', expectedSection: { overhangIn: 16 } },
    { feature: 'Backsplash', stepper: 'Backsplash height', expectedSection: { backsplashIn: 5 } },
    { feature: 'Plunge area', stepper: 'Plunge drop', expectedSection: { plunge: { widthIn: 33, dropIn: 10 } } },
  ])('$feature is switched on and sized', async ({ feature, stepper, expectedSection }) => {
    const designer = await renderSectionSheet();

    await pressControl('switch', feature);
    await pressButton(`Increase ${stepper}`);

    expect((await saveAndGetSpec(designer)).sections[0]).toMatchObject(expectedSection);
  });

  test('a plunge area that is switched off while its width is typed stays off', async () => {
    await renderSectionSheet(buildStraightSpec({ plunge: { startIn: 10, widthIn: 33, dropIn: 9 } }));
    await pressControl('adjustable', 'Plunge width');
    fireEvent.changeText(screen.getByLabelText('Plunge width'), '40');

    await pressControl('switch', 'Plunge area');

    expect(screen.getByRole('switch', { name: 'Plunge area' })).not.toBeChecked();
  });

  test('an overhang shows how many it seats', async () => {
    await renderSectionSheet(buildStraightSpec({ overhangIn: 15 }));

    expect(await screen.findByText('Seats 4')).toBeOnTheScreen();
  });
});

test('the four finish pickers change the finishes', async () => {
  const designer = await renderDesigner();
  await pressButton('Finishes');

  for (const finish of ['Bluestone, $150 per ft', 'Brick, $170 per ft', 'Clay', 'Bronze corners, $70 each']) {
    await pressControl('radio', finish);
  }

  expect((await saveAndGetSpec(designer)).finishes).toEqual({
    countertopId: 'TOP-BLUESTONE',
    sidingId: 'SID-BRICK',
    colorId: 'clay',
    trimId: 'TRM-BRONZE',
  });
});
