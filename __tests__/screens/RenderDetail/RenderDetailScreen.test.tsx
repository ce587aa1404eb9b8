import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { listRenders } from '../../../dev/apiClient';
import { findAdjustable } from '../../support/designer';
import { pressButton, pressControl } from '../../support/interactions';
import { setAirplaneMode } from '../../support/phone';
import {
  createServerRender,
  createVisualizeFixture,
  fireGesture,
  launchGallery,
  RENDER_CARD_NAME,
  type VisualizeFixture,
} from '../../support/visualize';

const SLIDER_NAME = 'Before and after';

let fixture: VisualizeFixture;

beforeEach(async () => {
  fixture = await createVisualizeFixture();
  await createServerRender(fixture);
  await launchGallery(fixture);
  await pressButton(RENDER_CARD_NAME);
  await findAdjustable(SLIDER_NAME);
});

test('the picture is labelled as an AI illustration', () => {
  expect(screen.getByText(/^AI illustration\./)).toBeOnTheScreen();
});

test('a drag past the edge stops the divider there', async () => {
  await fireGesture('comparison-pan', { x: 5000 });

  expect(await findAdjustable(SLIDER_NAME)).toHaveAccessibilityValue({ now: 100 });
});

test('a screen reader moves the divider in steps', async () => {
  await fireGesture('comparison-pan', { x: 0 });

  fireEvent(await findAdjustable(SLIDER_NAME), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await findAdjustable(SLIDER_NAME)).toHaveAccessibilityValue({ now: 10 });
});

test('a picture that fails to load offers Retry', async () => {
  const [image] = (await findAdjustable(SLIDER_NAME)).findAllByType(Image);

  fireEvent(image, 'error');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Share exports the result, named as an AI illustration', async () => {
  await pressButton('Share');

  const [render] = (await listRenders(fixture.user, fixture.designId)).items;
  expect(fixture.phone.deviceLog.sharedFiles).toEqual([
    { url: render.resultUrl, name: 'Lakeview patio AI illustration.jpg', mimeType: 'image/jpeg' },
  ]);
});

describe('a deleted render', () => {
  beforeEach(async () => {
    await pressButton('Delete render');
    await pressButton('Delete');
  });

  test('leaves the gallery', async () => {
    expect(await screen.findByText('Picture it in your yard')).toBeOnTheScreen();
  });

  test('still counts toward the quota', async () => {
    await screen.findByText('Picture it in your yard');

    expect(screen.getByText('29 of 30 renders left this month')).toBeOnTheScreen();
  });
});

test('a deletion that fails says why in the dialog', async () => {
  await setAirplaneMode(fixture.phone, true);

  await pressButton('Delete render');
  await pressButton('Delete');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('a render can be reported', async () => {
  await pressButton('Report render');
  await pressControl('radio', 'Offensive or inappropriate');
  await pressButton('Send report');

  expect(await screen.findByText('Thanks. We’ll look into it.')).toBeOnTheScreen();
});
