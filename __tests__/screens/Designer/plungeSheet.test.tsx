import { fireEvent, screen } from '@testing-library/react-native';
import { renderDesigner, selectPart } from '../../support/designer';
import { buildStraightSpec } from '../../support/designerSpecs';
import { pressButton, pressControl } from '../../support/interactions';

test('a plunge area that is switched off while its width is typed stays off', async () => {
  await renderDesigner({ spec: buildStraightSpec({ plunge: { startIn: 10, widthIn: 33, dropIn: 9 } }) });
  await selectPart('Plunge area');
  await pressButton('Plunge area options');
  await pressButton('Change width or drop');
  await pressControl('adjustable', 'Plunge width');
  fireEvent.changeText(screen.getByLabelText('Plunge width'), '40');

  await pressControl('switch', 'Plunge area');

  expect(screen.getByRole('switch', { name: 'Plunge area' })).not.toBeChecked();
});
