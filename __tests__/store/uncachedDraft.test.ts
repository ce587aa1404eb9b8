import { getDesign } from '../../dev/apiClient';
import { designsEvicted } from '../../src/store/designs/designCacheSlice';
import { deleteDesign, updateDesignDetails } from '../../src/store/designs/designThunks';
import { selectDraft } from '../../src/store/drafts/draftsSlice';
import { failRequests } from '../support/network';
import { editWidth, startStoreWithDesign } from '../support/store';

/** The state after a relaunch, of a design that was too old for the offline cache. */
async function startStoreWithUncachedDraft() {
  const fixture = await startStoreWithDesign();
  editWidth(fixture.store, fixture.designId, 120);
  fixture.store.dispatch(designsEvicted([fixture.designId]));
  return fixture;
}

test('a new name reaches the server', async () => {
  const { user, store, designId } = await startStoreWithUncachedDraft();

  await store.dispatch(updateDesignDetails(designId, { name: 'Side yard' }));

  expect((await getDesign(user, designId)).name).toBe('Side yard');
});

test('a deletion that fails on the server keeps the draft', async () => {
  const { phone, store, designId } = await startStoreWithUncachedDraft();
  failRequests(phone);

  await store.dispatch(deleteDesign(designId));

  expect(selectDraft(store.getState(), designId)).toBeDefined();
});
