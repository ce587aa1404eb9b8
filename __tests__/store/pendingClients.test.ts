import type { ClientFields } from '@patiowright/core';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createClient, deleteClient, updateClient } from '../../src/store/clients/clientThunks';
import { selectLoadedDesign } from '../../src/store/designs/designSelectors';
import { updateDesignDetails } from '../../src/store/designs/designThunks';
import { createDesign } from '../../src/store/saveQueue/saveThunks';
import { selectUnsyncedCount } from '../../src/store/saveQueue/unsyncedWork';
import { waitForSave } from '../../src/store/saveQueue/waitForSave';
import { waitUntil } from '../../src/store/waitUntil';
import { listClients } from '../support/clients';
import { dropNextPostReply, failRequests, interceptNextRequest } from '../support/network';
import { listDesigns, listVersionWidths } from '../support/saving';
import { NEW_DESIGN, saveWidth, startStoreWithDesign, waitForEmptyQueue } from '../support/store';

const FIELDS: ClientFields = { name: 'Hillside residence', phone: null, email: null, siteAddress: null, notes: null };

/** The queue sends the client in a later task, so the caller can still intercept its request. */
async function startStoreWithPendingClient() {
  const started = await startStoreWithDesign();
  const client = { id: started.phone.createUuid(), name: FIELDS.name };
  started.store.dispatch(createClient(client.id, FIELDS));
  const waitForSync = () => waitUntil(started.store, state => selectUnsyncedCount(state) === 0);
  return { ...started, client, waitForSync };
}

function runDuringNextRequest(phone: FakeServices, path: string, action: () => Promise<unknown>): void {
  interceptNextRequest(phone, path, async (_request, forwardRequest) => {
    await action();
    return forwardRequest();
  });
}

test('stores one client when the first reply is lost', async () => {
  const { user, phone, waitForSync } = await startStoreWithPendingClient();

  dropNextPostReply(phone);
  await waitForSync();

  expect(await listClients(user)).toHaveLength(1);
});

test('stores an edit that is made while the creation is in flight', async () => {
  const { user, phone, store, client, waitForSync } = await startStoreWithPendingClient();

  runDuringNextRequest(phone, '/v1/clients', () => store.dispatch(updateClient(client.id, { notes: 'Side gate' })));
  await waitForSync();

  expect(await listClients(user)).toMatchObject([{ notes: 'Side gate' }]);
});

test('deletes a client after its creation, when that is in flight', async () => {
  const { user, phone, store, client, designId, waitForSync } = await startStoreWithPendingClient();

  runDuringNextRequest(phone, '/v1/clients', () => store.dispatch(deleteClient(client.id)));
  // The queue is serial, so this save follows the last request for the client.
  saveWidth(store, designId, 120);
  await waitForSync();

  expect(await listClients(user)).toEqual([]);
});

test('links a new client that is chosen while the creation of its design is in flight', async () => {
  const { user, phone, store } = await startStoreWithDesign();
  const designId = String(store.dispatch(createDesign(NEW_DESIGN)));
  const client = { id: phone.createUuid(), name: FIELDS.name };

  runDuringNextRequest(phone, '/v1/designs', () => {
    store.dispatch(createClient(client.id, FIELDS));
    return store.dispatch(updateDesignDetails(designId, { client }));
  });
  await waitForEmptyQueue(store);

  expect(await listDesigns(user)).toContainEqual(expect.objectContaining({ id: designId, client }));
});

test('postpones a design while its client waits for a retry', async () => {
  const { phone, store, client } = await startStoreWithPendingClient();
  failRequests(phone, '/v1/clients');

  const designId = String(store.dispatch(createDesign({ ...NEW_DESIGN, client })));
  await waitForSave(store, designId);

  expect(selectLoadedDesign(store.getState(), designId)).toMatchObject({ saveStatus: 'waiting', version: null });
});

test('sends other designs while a client waits for a retry', async () => {
  const { user, phone, store, designId } = await startStoreWithPendingClient();
  failRequests(phone, '/v1/clients');

  saveWidth(store, designId, 120);
  await waitForEmptyQueue(store);

  expect(await listVersionWidths(user, designId)).toEqual([96, 120]);
});
