import { screen } from '@testing-library/react-native';
import { findAdjustable, renderDesigner } from '../support/designer';
import { buildStraightSpec } from '../support/designerSpecs';
import { pressButton, pressControl } from '../support/interactions';

describe('Width limit', () => {
  test('pressing + on a 20 ft section keeps it at 240 in and shows the limit toast', async () => {
    await renderDesigner({ spec: buildStraightSpec({ widthIn: 240 }) });
    await pressControl('tab', 'Main section, 20′');

    await pressButton('Increase Width');

    expect(await findAdjustable('Width')).toHaveAccessibilityValue({ now: 240 });
    expect(screen.getByText('Sections can be up to 20 ft wide.')).toBeOnTheScreen();
  });
});
