import { screen } from '@testing-library/react-native';
import { stallRequests } from '../../support/network';
import { restartApp } from '../../support/phone';
import { renderHome } from '../../support/saving';

test('shows the cached designs in its first render, while no request has returned', async () => {
  const { phone } = await renderHome(['Lakeview patio']);
  stallRequests(phone);

  await restartApp(phone);

  expect(screen.getByText('Lakeview patio')).toBeOnTheScreen();
});
