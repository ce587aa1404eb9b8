import { screen } from '@testing-library/react-native';
import { renderDesigner } from '../../support/designer';
import { buildStraightSpec } from '../../support/designerSpecs';
import { pressButton } from '../../support/interactions';

const FRIDGE_SECTION = { items: [{ productSku: 'FRG-COYOTE-24', offsetIn: 4 }] };

async function renderChecksSheet() {
  await renderDesigner({ spec: buildStraightSpec({}, FRIDGE_SECTION) });
  await pressButton('1 to check');
}

test('a check selects the item that it is about', async () => {
  await renderChecksSheet();

  await pressButton(/^The refrigerator needs/);
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Refrigerator options' })).toBeOnTheScreen();
});

test('one tap on its fix resolves a check', async () => {
  await renderChecksSheet();

  await pressButton(/^Add .*outlet$/);

  expect(await screen.findByText('Everything checks out')).toBeOnTheScreen();
});

test('one tap adds everything that a new grill needs', async () => {
  const plunge = { startIn: 30, widthIn: 33, dropIn: 9 };
  await renderDesigner({
    spec: buildStraightSpec({ plunge, items: [{ productSku: 'GRL-BLAZE-LTE-32', offsetIn: 30 }] }),
  });
  await pressButton('4 to check');

  await pressButton('Add everything that’s missing');

  expect(await screen.findByText('Everything checks out')).toBeOnTheScreen();
});

test('the power warning on the quote leads to the checks', async () => {
  await renderDesigner({ spec: buildStraightSpec(FRIDGE_SECTION) });
  await pressButton('Quote');

  await pressButton('Fix');

  expect(await screen.findByRole('heading', { name: 'Design checks' })).toBeOnTheScreen();
});
