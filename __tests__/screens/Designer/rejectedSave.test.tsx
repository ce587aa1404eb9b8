import { screen } from '@testing-library/react-native';
import { renderDesigner, setSectionWidth } from '../../support/designer';
import { pressButton } from '../../support/interactions';
import { deleteDesignOnServer } from '../../support/saving';

test('shows the reason for a rejected save once', async () => {
  const { user, design } = await renderDesigner();
  await setSectionWidth('120');
  await deleteDesignOnServer(user, design.id);

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Save as new' });
  expect(screen.getAllByText(/This design was deleted\./)).toHaveLength(1);
});
