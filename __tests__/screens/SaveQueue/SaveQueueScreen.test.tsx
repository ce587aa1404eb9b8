import { screen } from '@testing-library/react-native';
import { createDesign, setPlan, signUpTeammate } from '../../../dev/apiClient';
import { openAccountTab } from '../../support/account';
import { buildStraightSpec } from '../../support/designerSpecs';
import { pressButton } from '../../support/interactions';
import { changeAppState, restartApp, setAirplaneMode } from '../../support/phone';
import { renderQuote, typePercent } from '../../support/quote';
import {
  chooseDesignAction,
  deleteDesignOnServer,
  findDesignCard,
  listDesigns,
  listVersionWidths,
  readStoredDrafts,
  releaseLock,
  renderHome,
  saveWidthFromHome,
  acquireLock,
} from '../../support/saving';

async function saveEachOffline(designNames: string[]) {
  const home = await renderHome(designNames);
  await setAirplaneMode(home.phone, true);
  for (const designName of designNames) {
    await saveWidthFromHome(designName, '120');
  }
  return home;
}

test('lists each waiting save with its state', async () => {
  await saveEachOffline(['Lakeview patio']);
  await saveWidthFromHome('Lakeview patio', '144');

  await pressButton('View');

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  expect(screen.getByText('Next in line')).toBeOnTheScreen();
});

describe('when the server rejects one of three waiting designs', () => {
  async function reconnectAfterDeletion() {
    const home = await saveEachOffline(['Design A', 'Design B', 'Design C']);
    await deleteDesignOnServer(home.user, home.designs[0].id);
    await setAirplaneMode(home.phone, false);
    return home;
  }

  test('the reason is shown', async () => {
    await reconnectAfterDeletion();

    expect(await screen.findByText(/^“Design A” wasn’t saved\. This design was deleted\./)).toBeOnTheScreen();
  });

  test('its draft is kept', async () => {
    const { user, phone } = await reconnectAfterDeletion();

    await findDesignCard('Design A', 'Not saved');
    expect(readStoredDrafts(phone, user)).toMatchObject([
      { name: 'Design A', spec: buildStraightSpec({ widthIn: 120 }) },
    ]);
  });

  test('the others are sent once', async () => {
    const { user, designs } = await reconnectAfterDeletion();

    await findDesignCard('Design C', 'Version 2');
    expect(await listVersionWidths(user, designs[1].id)).toEqual([96, 120]);
    expect(await listVersionWidths(user, designs[2].id)).toEqual([96, 120]);
  });
});

test('offers to save as a new design when a teammate deleted the design', async () => {
  const { user, designs, phone } = await saveEachOffline(['Lakeview patio']);
  await deleteDesignOnServer(await signUpTeammate(user), designs[0].id);
  await setAirplaneMode(phone, false);
  await pressButton('Review');

  await pressButton('Save as new');

  await screen.findByText('Version 1 · Saved');
  expect(await listDesigns(user)).toMatchObject([
    { name: 'Lakeview patio', spec: buildStraightSpec({ widthIn: 120 }) },
  ]);
  expect(readStoredDrafts(phone, user)).toEqual([]);
});

test('names the teammate whose lock blocks a save, and sends it once the lock is free', async () => {
  const { user, designs, phone } = await saveEachOffline(['Lakeview patio']);
  const teammate = await signUpTeammate(user);
  await acquireLock(teammate, designs[0].id);
  await pressButton('View');
  await setAirplaneMode(phone, false);
  await screen.findByText(/^Test teammate is editing this design\./);

  await releaseLock(teammate, designs[0].id);

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

describe('a design that exceeded the Free limit', () => {
  async function renderRejectedDesign() {
    const home = await renderHome(['Lakeview patio']);
    await setAirplaneMode(home.phone, true);
    await chooseDesignAction('Lakeview patio', 'Duplicate');
    await Promise.all([createDesign(home.user), createDesign(home.user)]);
    await setAirplaneMode(home.phone, false);
    await pressButton('Review');
    return home;
  }

  test('can be saved again once the team has upgraded on another phone', async () => {
    const { user } = await renderRejectedDesign();
    await setPlan(user, 'pro');
    await changeAppState('active');

    await pressButton('Save again');

    await screen.findByText('Everything is saved');
    expect(await listDesigns(user)).toHaveLength(4);
  });

  test('is saved after the purchase', async () => {
    const { user } = await renderRejectedDesign();
    await pressButton('Upgrade');

    await pressButton('Upgrade to Pro');

    await screen.findByText('Everything is saved');
    expect(await listDesigns(user)).toHaveLength(4);
  });
});

test('lists quote changes that wait for a connection', async () => {
  const { phone } = await renderQuote();
  await setAirplaneMode(phone, true);
  await typePercent('Markup', '15');
  await restartApp(phone);
  await openAccountTab();

  await pressButton(/^Waiting saves/);

  expect(await screen.findByText('Quote changes')).toBeOnTheScreen();
});
