import { signUpTeammate } from '../../dev/apiClient';
import { buildSession } from '../../dev/fakes/session';
import type { AppStore } from '../../src/store/createAppStore';
import { deleteDesign } from '../../src/store/designs/designThunks';
import { editQuoteSettings } from '../../src/store/quoteSettings/settingsThunks';
import { createDesign } from '../../src/store/saveQueue/saveThunks';
import { describeUnsyncedWork } from '../../src/store/saveQueue/unsyncedWork';
import { writeSession } from '../../src/store/session/storedSession';
import { createPhone, setAirplaneMode } from '../support/phone';
import { createUser } from '../support/server';
import { NEW_DESIGN, startStore, startStoreWithDesign } from '../support/store';

test('counts the unsynced designs of all the user’s teams', async () => {
  const member = await signUpTeammate(await createUser());
  const phone = await createPhone();
  await setAirplaneMode(phone, true);
  const stores: AppStore[] = [];
  for (const team of member.user.teams) {
    await writeSession(phone.secretStorage, { ...buildSession(member), teamId: team.id });
    stores.push(await startStore(phone));
  }

  stores.forEach(store => store.dispatch(createDesign(NEW_DESIGN)));

  expect(stores[0].dispatch(describeUnsyncedWork(member.user))).toBe('2 designs');
});

test('leaves nothing unsynced after a design with quote edits is deleted offline', async () => {
  const { user, phone, store } = await startStoreWithDesign();
  await setAirplaneMode(phone, true);
  const designId = String(store.dispatch(createDesign(NEW_DESIGN)));
  store.dispatch(editQuoteSettings(designId, { markupPct: 10 }));

  await store.dispatch(deleteDesign(designId));

  expect(store.dispatch(describeUnsyncedWork(user.user))).toBeNull();
});
