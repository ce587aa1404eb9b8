import { createDesignSpec, CUTOUT_NOTE } from '@patiowright/core';
import { act, screen } from '@testing-library/react-native';
import type { PinchGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { expireSubscription } from '../../support/billing';
import { renderDesigner, setSectionWidth } from '../../support/designer';
import { openDrawings, renderDrawings } from '../../support/drawings';
import { pressButton, pressControl } from '../../support/interactions';
import { returnFromBackground, setAirplaneMode } from '../../support/phone';
import { deleteDesignOnServer } from '../../support/saving';

test('opens on the overall plan, with the size that must fit on the patio', async () => {
  await renderDrawings();

  expect(screen.getByRole('img', { name: 'Overall plan drawing' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Overall size, 11′ × 10′6″')).toBeOnTheScreen();
});

test("a section's tab shows its top, front and back", async () => {
  await renderDrawings();

  await pressControl('tab', 'Right');

  expect(screen.getAllByRole('img', { name: /^(Top|Front|Back) drawing$/ })).toHaveLength(3);
});

test("a section's tab lists only its own cut-outs", async () => {
  await renderDrawings();

  await pressControl('tab', 'Left');

  expect(screen.getByLabelText('A, Coyote refrigerator, 23¾ × 22¾ × 33¼')).toBeOnTheScreen();
  expect(screen.queryByText('Blaze grill')).not.toBeOnTheScreen();
  expect(screen.getByText(CUTOUT_NOTE)).toBeOnTheScreen();
});

test('says how to get cut-outs when the design has no products', async () => {
  await renderDrawings(createDesignSpec('island'));

  expect(screen.getByText('Add a grill, sink or door, and its cut-out is measured here.')).toBeOnTheScreen();
});

test('a pinch zooms the drawing', async () => {
  await renderDrawings();

  await act(async () => {
    fireGestureHandler<PinchGesture>(getByGestureTestId('pinch-Overall plan'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
    ]);
  });

  expect(screen.getByRole('button', { name: 'Zoom out, Overall plan' })).toBeOnTheScreen();
});

test('draws unsaved changes while offline', async () => {
  const { phone } = await renderDesigner({}, { plan: 'pro' });
  await setAirplaneMode(phone, true);
  await setSectionWidth("10'");

  await openDrawings();

  expect(screen.getByLabelText('Overall size, 10′ × 2′6″')).toBeOnTheScreen();
});

test('says that exporting needs a connection while offline', async () => {
  const { phone } = await renderDrawings();
  await setAirplaneMode(phone, true);

  await pressButton('Export PDF');

  expect(await screen.findByText('Exporting needs a connection.')).toBeOnTheScreen();
});

test('an export continues once the unsaved changes are saved', async () => {
  await renderDesigner({}, { plan: 'pro' });
  await setSectionWidth("10'");
  await openDrawings();

  await pressButton('Export PDF');
  await pressButton('Save and continue');

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('locks the drawings when the subscription ends', async () => {
  const { user } = await renderDrawings();

  await expireSubscription(user);

  expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Overall plan drawing' })).not.toBeOnTheScreen();
});

test('leads back to the designs when the design was deleted elsewhere', async () => {
  const { user, design } = await renderDrawings();
  await deleteDesignOnServer(user, design.id);
  await returnFromBackground();

  await pressButton('Back to designs');

  expect(await screen.findByRole('heading', { name: 'Designs' })).toBeOnTheScreen();
});
