import { act, screen } from '@testing-library/react-native';
import type { FakeAr } from '../../../dev/fakes/ar';
import { expireSubscription } from '../../support/billing';
import { pressButton } from '../../support/interactions';
import { changeAppState, setAirplaneMode } from '../../support/phone';
import {
  createVisualizeFixture,
  fireGesture,
  launchDesigner,
  launchVisualize,
  type VisualizeFixture,
} from '../../support/visualize';

let fixture: VisualizeFixture;
let ar: FakeAr;

beforeEach(async () => {
  fixture = await createVisualizeFixture();
  ar = fixture.phone.ar;
});

async function placeKitchen() {
  await launchVisualize(fixture);
  await pressButton('Place kitchen here');
  await screen.findByText(/^Full size/);
}

test('shows instructions, and offers no placement, until the ground is found', async () => {
  ar.trackingState.setValue('searching');

  await launchVisualize(fixture);

  expect(await screen.findByText('Looking for the ground')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Place kitchen here' })).not.toBeOnTheScreen();
});

test('a session that has never tracked is not reported as lost', async () => {
  ar.trackingState.setValue('lost');

  await launchVisualize(fixture);

  expect(await screen.findByText('Looking for the ground')).toBeOnTheScreen();
});

test('a tap places the kitchen on the ground and shows its real size', async () => {
  await launchVisualize(fixture);
  await screen.findByText('Ground found');

  await fireGesture('ar-tap');

  expect(await screen.findByText(/^Full size · 8′ × /)).toBeOnTheScreen();
  expect(ar.placement.getValue()?.position.y).toBe(0);
});

test('a drag moves the kitchen', async () => {
  await placeKitchen();

  await fireGesture('ar-pan', { translationX: 100, translationY: 0 });

  expect(ar.placement.getValue()?.position.x).toBeGreaterThan(0.5);
});

test('a clockwise twist turns the kitchen clockwise', async () => {
  await placeKitchen();

  await fireGesture('ar-rotation', { rotation: Math.PI / 2 });

  expect(ar.placement.getValue()?.yawDeg).toBeCloseTo(-90);
});

test('a button turns the kitchen without a gesture', async () => {
  await placeKitchen();

  await pressButton('Turn left');

  expect(ar.placement.getValue()?.yawDeg).toBeCloseTo(15);
});

test('Reset removes the kitchen so that it can be placed again', async () => {
  await placeKitchen();

  await pressButton('Reset');

  expect(await screen.findByRole('button', { name: 'Place kitchen here' })).toBeOnTheScreen();
  expect(ar.placement.getValue()).toBeNull();
});

test('lost tracking is explained, and the kitchen stays placed', async () => {
  await placeKitchen();

  await act(async () => ar.trackingState.setValue('lost'));

  expect(screen.getByText('Lost track of the ground')).toBeOnTheScreen();
  expect(ar.placement.getValue()).not.toBeNull();
});

test('AR works offline', async () => {
  await launchDesigner(fixture);
  await setAirplaneMode(fixture.phone, true);

  await pressButton('Visualize');

  expect(await screen.findByText('Ground found')).toBeOnTheScreen();
});

test('a device without AR shows only the photo mode', async () => {
  ar.isSupported.setValue(false);

  await launchVisualize(fixture);

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'In your space' })).not.toBeOnTheScreen();
});

test('AR locks when the plan ends', async () => {
  await launchVisualize(fixture);

  await expireSubscription(fixture.user);

  expect(await screen.findByRole('button', { name: 'Upgrade to Pro+' })).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    fixture.phone.permissions.statuses.camera.setValue('denied');
    await launchVisualize(fixture);
  });

  test('the alternative opens the photo mode', async () => {
    await pressButton('Use a photo instead');

    expect(await screen.findByText('Picture it in your yard')).toBeOnTheScreen();
  });

  test('AR starts on return from granting it in Settings', async () => {
    await pressButton('Open Settings');

    await changeAppState('background');
    fixture.phone.permissions.statuses.camera.setValue('granted');
    await changeAppState('active');

    expect(await screen.findByText('Ground found')).toBeOnTheScreen();
  });
});
