import { act, fireEvent, screen } from '@testing-library/react-native';
import { listRenders, setAiConsent } from '../../../dev/apiClient';
import { KitchenView } from '../../../src/scene/view/KitchenView';
import { setSectionWidth } from '../../support/designer';
import { PIXEL_IMAGE } from '../../support/images';
import { pressButton, pressControl } from '../../support/interactions';
import { dropNextPostReply } from '../../support/network';
import { setAirplaneMode } from '../../support/phone';
import {
  createVisualizeFixture,
  fireGesture,
  getCameraPose,
  launchDesigner,
  RENDER_CARD_NAME,
  type VisualizeFixture,
} from '../../support/visualize';

let fixture: VisualizeFixture;

beforeEach(async () => {
  fixture = await createVisualizeFixture();
});

async function choosePhoto() {
  await pressButton('Visualize');
  await pressControl('tab', 'From a photo');
  await pressButton('Choose photo');
  await screen.findByRole('heading', { name: 'Place your kitchen' });
}

async function launchPlacement() {
  await launchDesigner(fixture);
  await choosePhoto();
}

/** Each event goes to the nearest ancestor with `onLayout`: first the photo's frame, then the 3D view. */
async function layOutFrame(sideLength: number) {
  const event = { nativeEvent: { layout: { width: sideLength, height: sideLength } } };
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(KitchenView)[1], 'layout', event));
  await act(async () => fireEvent(screen.getByRole('img', { name: '3D view of the kitchen' }), 'layout', event));
}

test('a photo becomes a render in the gallery', async () => {
  await launchPlacement();

  await pressButton('Create render');

  expect(await screen.findByRole('button', { name: RENDER_CARD_NAME })).toBeOnTheScreen();
});

test('a render counts toward the quota', async () => {
  await launchPlacement();

  await pressButton('Create render');

  expect(await screen.findByText('29 of 30 renders left this month')).toBeOnTheScreen();
});

test('a drag moves the kitchen over the photo', async () => {
  await launchPlacement();
  const initialX = getCameraPose().principalPoint.x;

  await fireGesture('placement-pan', { translationX: 40, translationY: 0 });

  expect(getCameraPose().principalPoint.x).toBeCloseTo(initialX + 40);
});

test.each([
  ['Larger', 'focalLength'],
  ['Turn right', 'azimuthDeg'],
  ['View from higher', 'elevationDeg'],
] as const)('%s increases the camera’s %s', async (buttonName, property) => {
  await launchPlacement();
  const initialValue = getCameraPose()[property];

  await pressButton(buttonName);

  expect(getCameraPose()[property]).toBeGreaterThan(initialValue);
});

test('the kitchen keeps its position on the photo when a banner shrinks the frame', async () => {
  await launchPlacement();
  await layOutFrame(400);
  await fireGesture('placement-pan', { translationX: 40, translationY: 0 });
  const { x, y } = getCameraPose().principalPoint;

  await layOutFrame(200);

  expect(getCameraPose().principalPoint).toEqual({ x: expect.closeTo(x / 2), y: expect.closeTo(y / 2) });
});

test('a slow upload shows its progress', async () => {
  let failUpload = () => {};
  fixture.phone.network.upload = request => {
    request.onProgress(0.4);
    return new Promise((_resolve, reject) => (failUpload = reject));
  };
  await launchPlacement();

  await pressButton('Create render');

  expect(await screen.findByRole('progressbar', { name: 'Sending your photo', value: { now: 40 } })).toBeOnTheScreen();
  failUpload();
});

test('Retry after a lost reply starts no second render', async () => {
  await launchPlacement();
  dropNextPostReply(fixture.phone);
  await pressButton('Create render');

  await pressButton('Retry');

  expect(await screen.findAllByRole('button', { name: RENDER_CARD_NAME })).toHaveLength(1);
  expect((await listRenders(fixture.user, fixture.designId)).items).toHaveLength(1);
});

test('the kitchen can still be adjusted after a failed upload', async () => {
  await launchPlacement();
  dropNextPostReply(fixture.phone);

  await pressButton('Create render');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Larger' })).toBeEnabled();
});

test('a file that is not a picture is refused with the reason', async () => {
  fixture.phone.imagePicker.nextImage.setValue({ ...PIXEL_IMAGE, uri: 'data:image/jpeg,text', name: 'yard.jpg' });
  await launchPlacement();

  await pressButton('Create render');

  expect(await screen.findByText(/couldn’t read that picture/)).toBeOnTheScreen();
});

test('offline, it says that renders need a connection', async () => {
  await launchPlacement();

  await setAirplaneMode(fixture.phone, true);

  expect(await screen.findByText('Renders need a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create render' })).toBeDisabled();
});

describe('without AI consent', () => {
  beforeEach(async () => {
    await setAiConsent(fixture.user, false);
    await launchPlacement();
  });

  test('declining sends no photo', async () => {
    const uploadSpy = jest.spyOn(fixture.phone.network, 'upload');
    await pressButton('Create render');

    await pressButton('Not now');

    expect(uploadSpy).not.toHaveBeenCalled();
  });

  test('allowing continues with the render', async () => {
    await pressButton('Create render');

    await pressButton('Allow');

    expect(await screen.findByRole('button', { name: RENDER_CARD_NAME })).toBeOnTheScreen();
  });
});

describe('with unsaved changes', () => {
  beforeEach(async () => {
    await launchDesigner(fixture);
    await setSectionWidth('108');
    await choosePhoto();
  });

  test('the design must be saved first', () => {
    expect(screen.getByText('Save your design first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create render' })).toBeDisabled();
  });

  test('after Save, the render belongs to the new version', async () => {
    await pressButton('Save');
    await pressButton('Create render');

    expect(await screen.findByRole('button', { name: /^AI illustration, Version 2/ })).toBeOnTheScreen();
  });
});
