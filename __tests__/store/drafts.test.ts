import { DRAFT_WRITE_INTERVAL_MS } from '../../src/constants/saving';
import { selectConflictingVersion, selectLoadedDesign } from '../../src/store/designs/designSelectors';
import { startDraftAutosave } from '../../src/store/drafts/startDraftAutosave';
import { buildStraightSpec } from '../support/designerSpecs';
import { changeAppState } from '../support/phone';
import { readStoredDrafts } from '../support/saving';
import { editWidth, saveWidth, startStoreWithDesign, stopStore, waitForEmptyQueue } from '../support/store';

afterEach(() => jest.useRealTimers());

test('writes the draft every 10 seconds', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  stopStore(store);
  jest.useFakeTimers();
  const stopAutosave = startDraftAutosave(store);
  editWidth(store, designId, 120);

  jest.advanceTimersByTime(DRAFT_WRITE_INTERVAL_MS);

  expect(readStoredDrafts(phone, user)).toMatchObject([{ designId, spec: buildStraightSpec({ widthIn: 120 }) }]);
  stopAutosave();
});

test('writes the draft when the app goes to the background', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  editWidth(store, designId, 120);

  await changeAppState('background');

  expect(readStoredDrafts(phone, user)).toMatchObject([{ designId, spec: buildStraightSpec({ widthIn: 120 }) }]);
});

test('removes the stored draft when a later edit is saved', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  editWidth(store, designId, 120);
  await changeAppState('background');

  saveWidth(store, designId, 130);

  expect(readStoredDrafts(phone, user)).toEqual([]);
});

test('reports a draft that the device rejects as not saved', async () => {
  const { phone, store, designId } = await startStoreWithDesign();
  editWidth(store, designId, 120);
  phone.storage.isFull.setValue(true);

  await changeAppState('background');

  expect(selectLoadedDesign(store.getState(), designId).saveError?.code).toBe('storageFailed');
});

test('writes a rejected draft once the device has space', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  editWidth(store, designId, 120);
  phone.storage.isFull.setValue(true);
  await changeAppState('background');

  phone.storage.isFull.setValue(false);
  await changeAppState('active');

  expect(readStoredDrafts(phone, user)).toMatchObject([{ spec: buildStraightSpec({ widthIn: 120 }), saveError: null }]);
});

test('does not take the user’s own save for a conflict with a later draft', async () => {
  const { store, designId } = await startStoreWithDesign();
  saveWidth(store, designId, 120);
  editWidth(store, designId, 130);

  await waitForEmptyQueue(store);

  expect(selectConflictingVersion(store.getState(), designId)).toBeNull();
});
