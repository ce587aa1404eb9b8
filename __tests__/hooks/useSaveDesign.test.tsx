import { screen } from '@testing-library/react-native';
import { createDesign, saveVersion, signUpTeammate } from '../../dev/apiClient';
import { buildSession } from '../../dev/fakes/session';
import { writeSession } from '../../src/store/session/storedSession';
import { openDesigner, renderDesigner, setSectionWidth } from '../support/designer';
import { pressButton } from '../support/interactions';
import { dropNextPostReply, recordRequestUrls } from '../support/network';
import { changeAppState, launchApp, renderApp, restartApp, setAirplaneMode } from '../support/phone';
import {
  deleteDesignOnServer,
  findDesignCard,
  leaveDesigner,
  listVersionWidths,
  readStoredDrafts,
  releaseLock,
  renderHome,
  saveWidthFromHome,
} from '../support/saving';
import { createUser } from '../support/server';

test('stores one new version when the reply to a save is lost and the app retries', async () => {
  const { user, design, phone } = await renderDesigner();
  await setSectionWidth('120');
  dropNextPostReply(phone);

  await pressButton('Save');

  await screen.findByText('Version 2 · Saved');
  expect(await listVersionWidths(user, design.id)).toEqual([96, 120]);
});

test('stores versions 4 and 5, and says so, when two phones each save from version 3', async () => {
  const user = await createUser();
  const design = await createDesign(user);
  await saveVersion(user, design.id);
  await saveVersion(user, design.id);
  const offlinePhone = await renderApp(await signUpTeammate(user));
  await findDesignCard(design.name);
  await setAirplaneMode(offlinePhone, true);
  await saveWidthFromHome(design.name, '144');
  screen.unmount();
  await renderApp(user);
  await saveWidthFromHome(design.name, '120');
  await findDesignCard(design.name, 'Version 4');
  screen.unmount();
  await releaseLock(user, design.id);

  await setAirplaneMode(offlinePhone, false);
  await launchApp(offlinePhone);

  expect(await screen.findByText(/so your save is version 5\.$/)).toBeOnTheScreen();
  expect(await listVersionWidths(user, design.id)).toEqual([96, 96, 96, 120, 144]);
});

test('continues in a new design when the open one was deleted before the save', async () => {
  const { user, design } = await renderDesigner();
  await setSectionWidth('120');
  await deleteDesignOnServer(user, design.id);
  await pressButton('Save');

  await pressButton('Save as new');

  await screen.findByText('Version 1 · Saved');
  expect(screen.getByRole('tab', { name: 'Main section, 10′' })).toBeOnTheScreen();
});

describe('when device storage rejects the write of a save', () => {
  async function saveWithFullStorage() {
    const { user, phone } = await renderHome(['Lakeview patio', 'Poolside bar']);
    await openDesigner('Poolside bar');
    await setSectionWidth('144');
    await leaveDesigner();
    await openDesigner('Lakeview patio');
    phone.storage.isFull.setValue(true);
    await setSectionWidth('120');
    // The failed write of the draft is reported once, so its toast cannot later replace that of the save.
    await changeAppState('active');
    await pressButton('Save');
    await screen.findByText(/^Not saved\. This phone is out of storage/);
    return { user, phone };
  }

  test('shows that it is not saved, and keeps the other drafts', async () => {
    const { user, phone } = await saveWithFullStorage();

    expect(screen.getByText('Version 1 · Not saved')).toBeOnTheScreen();
    expect(readStoredDrafts(phone, user)).toMatchObject([{ name: 'Poolside bar' }]);
  });

  test('saves on Retry once the device has space', async () => {
    const { phone } = await saveWithFullStorage();
    phone.storage.isFull.setValue(false);

    await pressButton('Retry');

    expect(await screen.findByText('Version 2 · Saved')).toBeOnTheScreen();
  });
});

describe('when another user signs in on a phone with a waiting save', () => {
  async function switchUserWithWaitingSave() {
    const { user, designs, phone } = await renderHome(['Lakeview patio']);
    await setAirplaneMode(phone, true);
    await saveWidthFromHome('Lakeview patio', '120');
    screen.unmount();
    const requestUrls = recordRequestUrls(phone);
    await setAirplaneMode(phone, false);
    await writeSession(phone.secretStorage, buildSession(await createUser()));
    await launchApp(phone);
    await screen.findByText(/^No designs yet/);
    return { user, designId: designs[0].id, phone, requestUrls };
  }

  test('shows and sends none of the first user’s data', async () => {
    const { designId, requestUrls } = await switchUserWithWaitingSave();

    expect(screen.queryByText('Lakeview patio')).not.toBeOnTheScreen();
    expect(requestUrls.filter(url => url.includes(designId))).toEqual([]);
  });

  test('sends the save when the first user returns', async () => {
    const { user, phone } = await switchUserWithWaitingSave();

    await writeSession(phone.secretStorage, buildSession(user));
    await restartApp(phone);

    expect(await findDesignCard('Lakeview patio', 'Version 2')).toBeOnTheScreen();
  });
});
