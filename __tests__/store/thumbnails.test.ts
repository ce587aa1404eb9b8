import { getDesign } from '../../dev/apiClient';
import type { LocalFile } from '../../src/services/files';
import { designsReceived } from '../../src/store/designs/designCacheSlice';
import { selectLoadedDesign } from '../../src/store/designs/designSelectors';
import { waitForSave } from '../../src/store/saveQueue/waitForSave';
import { attachThumbnail } from '../../src/store/thumbnails/attachThumbnail';
import { PIXEL_IMAGE } from '../support/images';
import { setAirplaneMode } from '../support/phone';
import { listVersionWidths } from '../support/saving';
import { editWidth, saveWidth, startStoreWithDesign, waitForEmptyQueue, waitForState } from '../support/store';

async function captureThumbnail(): Promise<LocalFile> {
  return PIXEL_IMAGE;
}

test('uploads the thumbnail of an offline save once its version is stored', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  await setAirplaneMode(phone, true);
  saveWidth(store, designId, 120);
  await store.dispatch(attachThumbnail(designId, captureThumbnail));

  await setAirplaneMode(phone, false);
  await waitForState(store, state => selectLoadedDesign(state, designId).thumbnailUrl);

  expect(await getDesign(user, designId)).toMatchObject({ currentVersion: 2, thumbnailUrl: expect.any(String) });
});

test('waiting for a save includes the upload of its thumbnail', async () => {
  const { store, designId } = await startStoreWithDesign();
  saveWidth(store, designId, 120);
  await store.dispatch(attachThumbnail(designId, captureThumbnail));

  await waitForSave(store, designId);

  expect(selectLoadedDesign(store.getState(), designId)).toMatchObject({
    version: 2,
    thumbnailUrl: expect.any(String),
  });
});

test('stores a version whose capture never finishes', async () => {
  const { user, store, designId } = await startStoreWithDesign();

  saveWidth(store, designId, 120);
  void store.dispatch(attachThumbnail(designId, () => new Promise(() => {})));
  await waitForEmptyQueue(store);

  expect(await listVersionWidths(user, designId)).toEqual([96, 120]);
});

test('stores a version while an earlier thumbnail is still uploading', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  const secondVersionStored = waitForState(store, state => selectLoadedDesign(state, designId).version === 2);
  phone.network.interceptor.setValue(async (request, forwardRequest) => {
    if (request.url.endsWith('/thumbnail')) {
      await secondVersionStored;
    }
    return forwardRequest();
  });
  await store.dispatch(attachThumbnail(designId, captureThumbnail));

  saveWidth(store, designId, 120);
  await secondVersionStored;

  expect(await listVersionWidths(user, designId)).toEqual([96, 120]);
});

test('captures nothing while the scene shows unsaved edits', async () => {
  const { store, designId } = await startStoreWithDesign();
  const capture = jest.fn(captureThumbnail);
  editWidth(store, designId, 120);

  await store.dispatch(attachThumbnail(designId, capture));

  expect(capture).not.toHaveBeenCalled();
});

test('keeps a thumbnail when a response from before its upload arrives late', async () => {
  const { user, store, designId } = await startStoreWithDesign();
  const earlierDesign = await getDesign(user, designId);
  await store.dispatch(attachThumbnail(designId, captureThumbnail));
  await waitForState(store, state => selectLoadedDesign(state, designId).thumbnailUrl);

  store.dispatch(designsReceived([earlierDesign]));

  expect(selectLoadedDesign(store.getState(), designId).thumbnailUrl).not.toBeNull();
});
