import { screen } from '@testing-library/react-native';
import { findAdjustable, renderDesigner, typeLength } from '../support/designer';
import { dragProduct, ELEVATION_CENTER } from '../support/drags';
import { pressButton, pressControl } from '../support/interactions';

async function dragGrillOntoSection() {
  await pressButton('Add');
  await screen.findByText('Premium LTE+ 32 in gas grill');
  await dragProduct('GRL-BLAZE-LTE-32', ELEVATION_CENTER);
}

describe('Plunge rule', () => {
  test('dragging a built-in grill onto a section with no plunge area is refused', async () => {
    await renderDesigner();

    await dragGrillOntoSection();

    expect(screen.getByText('This grill needs a plunge area at least 33″ wide.')).toBeOnTheScreen();
    expect(screen.getByText('Version 1 · Saved')).toBeOnTheScreen();
  });

  test('after adding a plunge area that is wide enough, the grill snaps inside it', async () => {
    await renderDesigner();
    await pressButton('Size and shape');
    await pressControl('switch', 'Plunge area');
    await typeLength('Plunge position', '8');
    await pressButton('Close');

    await dragGrillOntoSection();

    expect(await findAdjustable('Grill')).toHaveAccessibilityValue({ now: 8 });
  });
});
