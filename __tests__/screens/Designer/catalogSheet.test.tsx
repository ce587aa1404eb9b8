import { screen } from '@testing-library/react-native';
import { createDesign, updateQuoteSettings } from '../../../dev/apiClient';
import { addProduct, findAdjustable, openDesigner, renderDesigner, saveAndGetSpec } from '../../support/designer';
import { buildStraightSpec, SINK, SINK_ITEM, SINK_PRODUCT_NAME } from '../../support/designerSpecs';
import { dragProduct, ELEVATION_CENTER } from '../../support/drags';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/phone';
import { createUser } from '../../support/server';

const POINT_BESIDE_KITCHEN = { absoluteX: 0, absoluteY: 1300 };

async function openSinksTab() {
  await pressButton('Add');
  await pressControl('tab', 'Sinks');
  await screen.findByText(SINK_PRODUCT_NAME);
}

describe('browsing', () => {
  test('a card shows the width, the cut-out and the price with markup', async () => {
    const user = await createUser();
    const design = await createDesign(user);
    await updateQuoteSettings(user, design.id, { markupPct: 10 });
    await renderApp(user);
    await openDesigner(design.name);

    await openSinksTab();

    expect(screen.getByRole('button', { name: `Add Summerset ${SINK_PRODUCT_NAME}, $319.00` })).toHaveTextContent(
      /15″ wide.*Cut-out 14⅜″ × 14⅜″/,
    );
  });

  test('the brand filter hides the other brands', async () => {
    await renderDesigner();
    await openSinksTab();

    await pressButton('All brands');
    await pressControl('radio', 'Coyote');

    expect(await screen.findByText('30 in farmhouse sink')).toBeOnTheScreen();
    expect(screen.queryByText(SINK_PRODUCT_NAME)).not.toBeOnTheScreen();
  });

  test('a category chip narrows its tab', async () => {
    await renderDesigner();
    await pressButton('Add');

    await pressControl('radio', 'Pizza ovens');

    expect(await screen.findAllByRole('button', { name: /^Add .*\$/ })).toHaveLength(4);
  });

  test('a search covers every category and accepts a plural', async () => {
    await renderDesigner();
    await pressButton('Add');

    await fillField('Search products', 'coyote fridges');

    expect(await screen.findByText('21 in refrigerator')).toBeOnTheScreen();
  });

  test('a search without results offers to clear the filters', async () => {
    await renderDesigner();
    await pressButton('Add');
    await fillField('Search products', 'hot tub');

    await pressButton('Clear filters');

    expect(await screen.findByText('Angus 30 in gas grill')).toBeOnTheScreen();
  });
});

describe('tapping a product', () => {
  test('places it at the first free position and selects it', async () => {
    await renderDesigner();

    await addProduct(SINK_PRODUCT_NAME);

    expect(await findAdjustable('Position')).toHaveAccessibilityValue({ now: 2 });
  });

  test('places it on the side that the elevation shows', async () => {
    const designer = await renderDesigner();
    await pressButton('Show the back');

    await addProduct('25 in double door');

    expect((await saveAndGetSpec(designer)).sections[0].items[0].sideHint).toBe('back');
  });

  test('offers to widen a section that has no room', async () => {
    await renderDesigner({ spec: buildStraightSpec({ widthIn: 24 }) });
    await addProduct('40 in double door');
    expect(screen.getByText('No room on this section')).toBeOnTheScreen();

    await pressButton(/^Widen/);

    expect(await findAdjustable('Double door')).toBeOnTheScreen();
  });
});

describe('dragging a product', () => {
  test('centers it where it is dropped on the elevation', async () => {
    await renderDesigner({ spec: buildStraightSpec({ widthIn: 95 }) });
    await openSinksTab();

    await dragProduct(SINK_ITEM.productSku, ELEVATION_CENTER);

    expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 40 });
  });

  test('plays a haptic tick when it is picked up', async () => {
    const { phone } = await renderDesigner();
    await openSinksTab();

    await dragProduct(SINK_ITEM.productSku, POINT_BESIDE_KITCHEN);

    expect(phone.deviceLog.haptics).toEqual(['selection']);
  });

  test('returns to the catalog when it is dropped beside the kitchen', async () => {
    await renderDesigner();
    await openSinksTab();

    await dragProduct(SINK_ITEM.productSku, POINT_BESIDE_KITCHEN);

    expect(screen.getByRole('heading', { name: 'Add to main section' })).toBeOnTheScreen();
    expect(screen.getByText('Version 1 · Saved')).toBeOnTheScreen();
  });
});
