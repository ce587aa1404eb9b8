import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { renderDesigner, setSectionWidth } from '../../support/designer';
import { pressButton } from '../../support/interactions';
import { interceptNextRequest, restoreNetwork } from '../../support/network';
import { setAirplaneMode } from '../../support/phone';
import { findDesignCard, readStoredDrafts, renderHome } from '../../support/saving';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.mocked(console.error).mockRestore());

/** Reconnecting refetches the user, and a reply without one makes the navigator throw. */
async function causeRenderError(phone: FakeServices) {
  await setAirplaneMode(phone, true);
  phone.network.interceptor.setValue(async (request, forwardRequest) =>
    request.url.endsWith('/v1/me') ? Response.json({ team: {} }) : forwardRequest(),
  );
  await setAirplaneMode(phone, false);
  await screen.findByRole('button', { name: 'Restart' });
  restoreNetwork(phone);
}

test('reports a render error', async () => {
  const { phone } = await renderHome(['Poolside bar']);

  await causeRenderError(phone);

  expect(phone.deviceLog.recordedErrors).toContainEqual(expect.any(TypeError));
});

test('writes the unsaved edits as a draft', async () => {
  const { phone, user } = await renderDesigner();
  await setSectionWidth('120');

  await causeRenderError(phone);

  expect(readStoredDrafts(phone, user)).toMatchObject([{ spec: { sections: [{ widthIn: 120 }] } }]);
});

test('restarts on Home, even when a cached response caused the error', async () => {
  const { phone } = await renderHome(['Poolside bar']);
  await causeRenderError(phone);
  // A busy test server can exceed the short timeout of this request.
  interceptNextRequest(phone, '/health', async () => Response.json({}));

  await pressButton('Restart');

  expect(await findDesignCard('Poolside bar')).toBeOnTheScreen();
});
