import { screen } from '@testing-library/react-native';
import { renderDesigner } from '../../support/designer';
import { buildStraightSpec } from '../../support/designerSpecs';
import { pressButton } from '../../support/interactions';

async function renderChecksSheet() {
  await renderDesigner({ spec: buildStraightSpec({}, { items: [{ productSku: 'FRG-COYOTE-24', offsetIn: 4 }] }) });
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
