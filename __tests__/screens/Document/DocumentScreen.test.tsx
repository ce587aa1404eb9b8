import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setPlan } from '../../../dev/apiClient';
import { expireSubscription } from '../../support/billing';
import { renderDrawings } from '../../support/drawings';
import { pressButton } from '../../support/interactions';
import { failRequests, restoreNetwork } from '../../support/network';
import { setAirplaneMode } from '../../support/phone';

async function renderDocument() {
  const rendered = await renderDrawings();
  await pressButton('Export PDF');
  await screen.findByText('1 page');
  return rendered;
}

test("opens the server's signed URL in the viewer", async () => {
  await renderDocument();

  expect(screen.getByLabelText('PDF')).toHaveTextContent(/\/v1\/media\/.+signature=/);
});

test("shares the PDF under the design's name", async () => {
  const { phone } = await renderDocument();

  await pressButton('Share');

  await waitFor(() =>
    expect(phone.deviceLog.sharedFiles).toMatchObject([
      { name: 'Backyard-kitchen-Plans-version-1.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('keeps the PDF open when sharing fails offline', async () => {
  const { phone } = await renderDocument();
  await setAirplaneMode(phone, true);

  await pressButton('Share');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('PDF')).toBeOnTheScreen();
});

test('Retry opens the PDF after its request failed', async () => {
  const { phone } = await renderDrawings();
  failRequests(phone);
  await pressButton('Export PDF');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  restoreNetwork(phone);

  await pressButton('Retry');

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('Retry opens the PDF after the viewer failed', async () => {
  await renderDocument();
  fireEvent(screen.getByLabelText('PDF'), 'error');

  await pressButton('Retry');

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('locks the PDF when the subscription ends', async () => {
  const { user } = await renderDocument();

  await expireSubscription(user);

  expect(await screen.findByRole('heading', { name: 'PDFs come with Pro' })).toBeOnTheScreen();
});

test('locks the PDF when the server is first to know that the subscription has ended', async () => {
  const { user } = await renderDrawings();
  await setPlan(user, 'free');

  await pressButton('Export PDF');

  expect(await screen.findByRole('heading', { name: 'PDFs come with Pro' })).toBeOnTheScreen();
});
