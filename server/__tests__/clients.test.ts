import type { Client } from '@patiowright/core';
import { randomUUID } from 'node:crypto';
import { createClient, createDesign, getDesign, signUpUser } from '../../dev/apiClient';
import { expectApiError, fetchNames, sendConcurrently } from './support/responses';
import { setUpTestServer } from './support/setUpServer';

const server = setUpTestServer();

test('a client is stored with trimmed text, a lowercase email address and null for blank fields', async () => {
  const user = await signUpUser(server.baseUrl);

  const client = await createClient(user, { name: ' Nguyễn Thị Ánh ', email: 'Client@Example.com', phone: ' ' });

  expect(client).toMatchObject({ name: 'Nguyễn Thị Ánh', email: 'client@example.com', phone: null, notes: null });
});

test('each invalid field gets its own message', async () => {
  const user = await signUpUser(server.baseUrl);

  const response = await user.request('POST', '/v1/clients', { name: '', phone: 'call me', notes: 'a'.repeat(5001) });

  expectApiError(response, 400, {
    fieldErrors: [
      { path: 'name', message: 'Enter the client’s name.' },
      { path: 'phone', message: 'Enter a phone number like (555) 123-4567.' },
      { path: 'notes', message: 'Use 5,000 characters or fewer.' },
    ],
  });
});

test('a repeated request with the same id creates one client', async () => {
  const user = await signUpUser(server.baseUrl);
  const id = randomUUID();

  await sendConcurrently(2, () => createClient(user, { id }));

  expect(await fetchNames(user, '/v1/clients')).toHaveLength(1);
});

test('the server chooses the id of a request that has none', async () => {
  const user = await signUpUser(server.baseUrl);

  const { id } = await user.requestJson<Client>('POST', '/v1/clients', { name: 'Oak Hollow' });

  expect(await user.requestJson('GET', `/v1/clients/${id}`)).toMatchObject({ name: 'Oak Hollow' });
});

test("a request with the id of another team's client neither returns nor changes that client", async () => {
  const [owner, otherUser] = await Promise.all([signUpUser(server.baseUrl), signUpUser(server.baseUrl)]);
  const client = await createClient(owner);

  const response = await otherUser.request('POST', '/v1/clients', { id: client.id, name: 'Oak Hollow' });

  expectApiError(response, 404, { code: 'notFound' });
  expect(await owner.requestJson('GET', `/v1/clients/${client.id}`)).toEqual(client);
});

test('clients are paged by name, ignoring case and keeping equal names', async () => {
  const user = await signUpUser(server.baseUrl);
  await Promise.all(['Cedar', 'birch', 'Aspen', 'birch'].map(name => createClient(user, { name })));

  const names = await fetchNames(user, '/v1/clients', { limit: '2' });

  expect(names).toEqual(['Aspen', 'birch', 'birch', 'Cedar']);
});

test.each(['LAKEVIEW', '555-0134', 'owner@', 'juniper'])('a search for %s finds the client', async search => {
  const user = await signUpUser(server.baseUrl);
  await createClient(user, {
    name: 'Lakeview',
    phone: '512-555-0134',
    email: 'owner@example.com',
    siteAddress: '3 Juniper Trail',
  });
  await createClient(user, { name: 'Oak Hollow' });

  const names = await fetchNames(user, '/v1/clients', { search });

  expect(names).toEqual(['Lakeview']);
});

test('a client reports the number of its own designs', async () => {
  const user = await signUpUser(server.baseUrl);
  const { id: clientId } = await createClient(user);
  await createDesign(user, { clientId });
  await createDesign(user);

  const client = await user.requestJson<Client>('GET', `/v1/clients/${clientId}`);

  expect(client.designCount).toBe(1);
});

test('an update clears a blank field and keeps an omitted one', async () => {
  const user = await signUpUser(server.baseUrl);
  const client = await createClient(user, { phone: '512-555-0134', notes: 'Side gate' });

  const updatedClient = await user.requestJson('PATCH', `/v1/clients/${client.id}`, { phone: '' });

  expect(updatedClient).toMatchObject({ phone: null, notes: 'Side gate' });
});

test('deleting a client unlinks its designs', async () => {
  const user = await signUpUser(server.baseUrl);
  const client = await createClient(user);
  const design = await createDesign(user, { clientId: client.id });

  await user.requestJson('DELETE', `/v1/clients/${client.id}`);

  expect((await getDesign(user, design.id)).client).toBeNull();
});
