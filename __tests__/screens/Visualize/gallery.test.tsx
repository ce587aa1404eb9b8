import type { Render } from '@patiowright/core';
import { screen, waitFor } from '@testing-library/react-native';
import { expireSubscription } from '../../support/billing';
import { pressButton, pressControl } from '../../support/interactions';
import { failRequests, restoreNetwork } from '../../support/network';
import { changeAppState, setAirplaneMode } from '../../support/phone';
import {
  createServerRender,
  createVisualizeFixture,
  editRenderPages,
  launchGallery,
  launchVisualize,
  RENDER_CARD_NAME,
  type VisualizeFixture,
} from '../../support/visualize';

let fixture: VisualizeFixture;

beforeEach(async () => {
  fixture = await createVisualizeFixture();
});

/** Opens a gallery whose one render is unfinished until the interceptor is removed. */
async function launchWithUnfinishedRender(overrides: Partial<Render>) {
  const render = await createServerRender(fixture);
  editRenderPages(fixture.phone, page => ({ ...page, items: [{ ...render, ...overrides }] }));
  await launchGallery(fixture);
}

test('an empty gallery explains the feature', async () => {
  await launchGallery(fixture);

  expect(await screen.findByText('Picture it in your yard')).toBeOnTheScreen();
});

test('the gallery shows the renders left', async () => {
  await launchGallery(fixture);

  expect(await screen.findByText('30 of 30 renders left this month')).toBeOnTheScreen();
});

test('a skeleton shows while the gallery loads', async () => {
  await launchVisualize(fixture);
  let rejectRequests = () => {};
  const pendingResponse = new Promise<Response>((_resolve, reject) => (rejectRequests = reject));
  fixture.phone.network.interceptor.setValue(() => pendingResponse);

  await pressControl('tab', 'From a photo');

  expect(await screen.findByRole('progressbar', { name: 'Loading renders' })).toBeOnTheScreen();
  rejectRequests();
});

test('a gallery that failed to load loads on Retry', async () => {
  await launchVisualize(fixture);
  failRequests(fixture.phone);
  await pressControl('tab', 'From a photo');
  await screen.findByRole('button', { name: 'Retry' });
  restoreNetwork(fixture.phone);

  await pressButton('Retry');

  expect(await screen.findByText('Picture it in your yard')).toBeOnTheScreen();
});

test('a running render turns into its result without a refresh', async () => {
  await launchWithUnfinishedRender({ state: 'running' });
  await screen.findByText('Creating your render');

  restoreNetwork(fixture.phone);

  expect(await screen.findByRole('button', { name: RENDER_CARD_NAME })).toBeOnTheScreen();
});

test('Retry on a failed render asks the server for another attempt', async () => {
  await launchWithUnfinishedRender({ state: 'failed', error: 'modelUnavailable' });
  await screen.findByText(/didn’t use up a render/);
  const fetchSpy = jest.spyOn(fixture.phone.network, 'fetch');

  await pressButton('Retry');

  await waitFor(() =>
    expect(fetchSpy).toHaveBeenCalledWith(expect.stringMatching(/\/renders\/.+\/retry$/), expect.anything()),
  );
});

test('a rejected photo offers no Retry', async () => {
  await launchWithUnfinishedRender({ state: 'failed', error: 'photoRejected' });

  expect(await screen.findByText(/wouldn’t accept this photo/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('at the monthly limit, it says when there are more renders', async () => {
  const quota = { remainingCount: 0, resetsAt: '2030-02-01T00:00:00.000Z' };
  editRenderPages(fixture.phone, page => ({ ...page, quota }));

  await launchGallery(fixture);

  expect(await screen.findByText('No renders left until Feb 1, 2030')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('at the monthly limit, Retry on a failed render is disabled', async () => {
  const render: Render = { ...(await createServerRender(fixture)), state: 'failed', error: 'modelUnavailable' };
  editRenderPages(fixture.phone, page => ({ ...page, items: [render], quota: { ...page.quota, remainingCount: 0 } }));

  await launchGallery(fixture);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeDisabled();
});

describe('earlier renders stay', () => {
  beforeEach(async () => {
    await createServerRender(fixture);
    await launchGallery(fixture);
    await screen.findByRole('button', { name: RENDER_CARD_NAME });
  });

  test('offline, where a new one needs a connection', async () => {
    await setAirplaneMode(fixture.phone, true);

    expect(await screen.findByText('New renders need a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: RENDER_CARD_NAME })).toBeOnTheScreen();
  });

  test('after the plan has ended, when a new one needs an upgrade', async () => {
    await expireSubscription(fixture.user);

    expect(await screen.findAllByHintText('Needs an upgrade')).toHaveLength(2);
    expect(screen.getByRole('button', { name: RENDER_CARD_NAME })).toBeOnTheScreen();
  });
});

describe.each([
  ['camera', 'Take photo', 'Turn on the camera to take a photo', 'Choose a photo instead'],
  ['photos', 'Choose photo', 'Allow photos to choose one', 'Take a photo instead'],
] as const)('with the %s permission denied', (permissionName, buttonName, explanation, alternativeName) => {
  beforeEach(async () => {
    fixture.phone.permissions.statuses[permissionName].setValue('denied');
    await launchGallery(fixture);
    await pressButton(buttonName);
    await screen.findByText(explanation);
  });

  test('the explanation links to Settings', async () => {
    await pressButton('Open Settings');

    expect(fixture.phone.permissions.settingsOpenCount.getValue()).toBe(1);
  });

  test('the other source still works', async () => {
    await pressButton(alternativeName);

    expect(await screen.findByRole('heading', { name: 'Place your kitchen' })).toBeOnTheScreen();
  });

  test('the explanation closes on return from granting it', async () => {
    await changeAppState('background');
    fixture.phone.permissions.statuses[permissionName].setValue('granted');
    await changeAppState('active');

    await waitFor(() => expect(screen.queryByText(explanation)).not.toBeOnTheScreen());
  });
});
