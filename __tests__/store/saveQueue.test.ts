import { DELIVERY_SKU, findProduct } from '@patiowright/core';
import { createDesign, signUpTeammate, updateQuoteSettings } from '../../dev/apiClient';
import { REQUEST_TIMEOUT_MS } from '../../src/constants/timeouts';
import { catalogApi, selectCatalog } from '../../src/store/api/catalogApi';
import { selectIsOnline } from '../../src/store/connection/connectionSlice';
import type { AppStore } from '../../src/store/createAppStore';
import { designsReceived } from '../../src/store/designs/designCacheSlice';
import { selectLoadedDesign } from '../../src/store/designs/designSelectors';
import { deleteDesign, updateDesignDetails } from '../../src/store/designs/designThunks';
import { selectLatestNotice } from '../../src/store/saveQueue/saveNoticeSlice';
import { retryRequested, selectQueueEntries, selectSendFailure } from '../../src/store/saveQueue/saveQueueSlice';
import { createDesign as queueNewDesign } from '../../src/store/saveQueue/saveThunks';
import { buildStraightSpec } from '../support/designerSpecs';
import { buildErrorResponse, dropNextPostReply, stallRequests } from '../support/network';
import { createPhone, setAirplaneMode } from '../support/phone';
import { deleteDesignOnServer, listDesigns, listVersionWidths, readStoredDrafts, acquireLock } from '../support/saving';
import { createUser } from '../support/server';
import {
  editWidth,
  NEW_DESIGN,
  saveWidth,
  startStore,
  startStoreWithDesign,
  stopStore,
  waitForEmptyQueue,
  waitForState,
} from '../support/store';

function waitForFailure(store: AppStore, designId: string): Promise<void> {
  return waitForState(store, state => selectSendFailure(state, designId));
}

test('sends queued saves in order after a restart, without reporting a conflict', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  await setAirplaneMode(phone, true);
  [100, 110, 120].forEach(widthIn => saveWidth(store, designId, widthIn));
  stopStore(store);
  await setAirplaneMode(phone, false);

  const restartedStore = await startStore(phone);
  await waitForEmptyQueue(restartedStore);

  expect(await listVersionWidths(user, designId)).toEqual([96, 100, 110, 120]);
  expect(selectLatestNotice(restartedStore.getState())).toBeNull();
});

test.each([
  { status: 500, error: { code: 'internalError' } },
  { status: 503, error: { code: 'serviceUnavailable' } },
  { status: 429, error: { code: 'rateLimited', retryAfterSeconds: 60 } },
  { status: 401, error: { code: 'unauthenticated' } },
  { status: 404, error: { code: 'teamNotFound' } },
  { status: 422, error: { code: 'codeOfALaterRelease' } },
])('keeps the entry after $status $error.code', async ({ status, error }) => {
  const { phone, store, designId } = await startStoreWithDesign();
  phone.network.interceptor.setValue(async () => buildErrorResponse(status, error));

  saveWidth(store, designId, 120);
  await waitForFailure(store, designId);

  expect(selectLoadedDesign(store.getState(), designId)).toMatchObject({ saveStatus: 'waiting', waitingSaveCount: 1 });
});

test('keeps the entry, and counts as offline, when the request times out', async () => {
  const { phone, store, designId } = await startStoreWithDesign();
  stallRequests(phone);
  jest.useFakeTimers();

  saveWidth(store, designId, 120);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  jest.useRealTimers();

  expect(selectIsOnline(store.getState())).toBe(false);
  expect(selectQueueEntries(store.getState())).toHaveLength(1);
});

test('sends other designs while a teammate’s lock blocks one', async () => {
  const { user, store, designId: lockedDesignId } = await startStoreWithDesign();
  const otherDesign = await createDesign(user);
  store.dispatch(designsReceived([otherDesign]));
  await acquireLock(await signUpTeammate(user), lockedDesignId);

  saveWidth(store, lockedDesignId, 120);
  saveWidth(store, otherDesign.id, 130);
  await waitForState(store, state => selectQueueEntries(state).length === 1);

  expect(await listVersionWidths(user, otherDesign.id)).toEqual([96, 130]);
  expect(await listVersionWidths(user, lockedDesignId)).toEqual([96]);
});

test('keeps the edits that followed a rejected save as the draft', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  await deleteDesignOnServer(user, designId);

  saveWidth(store, designId, 110);
  saveWidth(store, designId, 120);
  editWidth(store, designId, 130);
  await waitForEmptyQueue(store);

  expect(readStoredDrafts(phone, user)).toMatchObject([
    { spec: buildStraightSpec({ widthIn: 130 }), saveError: { code: 'designDeleted' } },
  ]);
});

test('keeps a spec that the server finds invalid as the draft, with the server’s reason', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  const issues = [{ code: 'overlap', message: 'That spot is taken by the outlet.' }];
  phone.network.interceptor.setValue(async () => buildErrorResponse(422, { code: 'invalidSpec', issues }));

  saveWidth(store, designId, 120);
  await waitForEmptyQueue(store);

  expect(readStoredDrafts(phone, user)).toMatchObject([
    { spec: buildStraightSpec({ widthIn: 120 }), saveError: { message: 'That spot is taken by the outlet.' } },
  ]);
});

test('keeps a rejected entry in the queue while the device cannot store its draft', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  await deleteDesignOnServer(user, designId);

  saveWidth(store, designId, 120);
  phone.storage.isFull.setValue(true);
  await waitForFailure(store, designId);

  expect(selectQueueEntries(store.getState())).toMatchObject([{ spec: buildStraightSpec({ widthIn: 120 }) }]);
});

test('stores a name that changed after the reply to the creation was lost', async () => {
  const user = await createUser();
  const phone = await createPhone(user);
  const store = await startStore(phone);
  dropNextPostReply(phone);
  const designId = String(store.dispatch(queueNewDesign(NEW_DESIGN)));
  await waitForFailure(store, designId);

  await store.dispatch(updateDesignDetails(designId, { name: 'Pool deck' }));
  store.dispatch(retryRequested());
  await waitForEmptyQueue(store);

  expect(await listDesigns(user)).toMatchObject([{ name: 'Pool deck', currentVersion: 1 }]);
});

test('refreshes the catalog when the saved design comes back with a newer product', async () => {
  const { user, store, designId } = await startStoreWithDesign();
  store.dispatch(
    catalogApi.util.updateQueryData('getCatalog', undefined, catalog => {
      catalog.products = catalog.products.filter(product => product.sku !== DELIVERY_SKU);
    }),
  );
  await updateQuoteSettings(user, designId, { addOns: [{ sku: DELIVERY_SKU, qty: 1 }] });

  saveWidth(store, designId, 120);
  await waitForEmptyQueue(store);

  expect(findProduct(selectCatalog(store.getState()), DELIVERY_SKU)).toBeDefined();
});

test('deletes a design after its creation, when that is in flight', async () => {
  const { user, phone, store } = await startStoreWithDesign();
  const creationStarted = new Promise<() => void>(resolve =>
    phone.network.interceptor.setValue(async (request, forwardRequest) => {
      if (request.method === 'POST') {
        await new Promise<void>(releaseRequest => resolve(releaseRequest));
      }
      return forwardRequest();
    }),
  );
  const designId = String(store.dispatch(queueNewDesign(NEW_DESIGN)));
  const releaseCreation = await creationStarted;

  const deletion = store.dispatch(deleteDesign(designId));
  const designsBeforeCreation = await listDesigns(user);
  releaseCreation();
  await deletion;

  expect(await listDesigns(user)).toEqual(designsBeforeCreation);
});
