import { screen } from '@testing-library/react-native';
import { renderDesigner, setSectionWidth } from '../support/designer';
import { pressButton } from '../support/interactions';
import { setAirplaneMode } from '../support/phone';
import { listVersionWidths } from '../support/saving';

async function saveInAirplaneMode() {
  const { user, design, phone } = await renderDesigner();
  await setAirplaneMode(phone, true);
  await setSectionWidth('120');
  await pressButton('Save');
  return { user, design, phone };
}

describe('Offline save', () => {
  test('in airplane mode, pressing Save queues the save', async () => {
    const { user, design } = await saveInAirplaneMode();

    expect(await screen.findByText('Version 1 · Waiting to sync')).toBeOnTheScreen();
    expect(screen.getByText('Offline. 1 save waiting.')).toBeOnTheScreen();
    expect(await listVersionWidths(user, design.id)).toEqual([96]);
  });

  test('after reconnecting, the version appears on the server', async () => {
    const { user, design, phone } = await saveInAirplaneMode();

    await setAirplaneMode(phone, false);

    await screen.findByText('Version 2 · Saved');
    expect(await listVersionWidths(user, design.id)).toEqual([96, 120]);
  });
});
