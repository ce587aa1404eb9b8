import { createDesignSpec, validateDesignSpec, type Design, type DesignSpec } from '@patiowright/core';
import {
  buildDesignRequest,
  createClient,
  createDesign,
  createQuote,
  saveVersion,
  setPlan,
  signUpUser,
} from '../../../dev/apiClient';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { countByStatus, expectApiError, fetchNames, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

describe('creating a design', () => {
  test('stores the spec as version 1', async () => {
    const user = await signUpUser(server.baseUrl);
    const spec = createDesignSpec('L');

    const design = await createDesign(user, { name: 'Patio', spec });

    expect(design).toMatchObject({ name: 'Patio', currentVersion: 1, spec, client: null, thumbnailUrl: null });
  });

  test('rejects a spec that violates a design rule, and stores nothing', async () => {
    const user = await signUpUser(server.baseUrl);
    const spec: DesignSpec = { ...createDesignSpec('L'), layout: 'U' };

    const response = await user.request('POST', '/v1/designs', buildDesignRequest({ spec }));

    expectApiError(response, 422, { code: 'invalidSpec', issues: validateDesignSpec(spec, STARTER_CATALOG) });
    expect(await fetchNames(user, '/v1/designs')).toEqual([]);
  });

  test('stores it unlinked when its client was deleted in the meantime', async () => {
    const user = await signUpUser(server.baseUrl);
    const client = await createClient(user);
    await user.requestJson('DELETE', `/v1/clients/${client.id}`);

    const design = await createDesign(user, { clientId: client.id });

    expect(design.client).toBeNull();
  });
});

describe('the Free limit', () => {
  test('ten concurrent creates give three designs', async () => {
    const user = await signUpUser(server.baseUrl, { plan: 'free' });

    const responses = await sendConcurrently(10, () => user.request('POST', '/v1/designs', buildDesignRequest()));

    expect(countByStatus(responses)).toEqual({ 201: 3, 402: 7 });
    expect(await fetchNames(user, '/v1/designs')).toHaveLength(3);
  });

  test('a repeated create returns its first result at the limit', async () => {
    const user = await signUpUser(server.baseUrl, { plan: 'free' });
    const [design] = await sendConcurrently(3, () => createDesign(user));

    const repeatedDesign = await createDesign(user, { id: design.id });

    expect(repeatedDesign).toEqual(design);
  });

  test('after a downgrade every design still saves, and only a new one is rejected', async () => {
    const user = await signUpUser(server.baseUrl, { plan: 'pro' });
    const [design] = await sendConcurrently(4, () => createDesign(user));

    await setPlan(user, 'free');

    expect(await saveVersion(user, design.id)).toEqual({ version: 2 });
    const response = await user.request('POST', '/v1/designs', buildDesignRequest());
    expectApiError(response, 402, { code: 'planLimitExceeded', limit: 3 });
  });
});

describe('changing a design', () => {
  test('a rename keeps the client and the version', async () => {
    const user = await signUpUser(server.baseUrl);
    const design = await createDesign(user, { clientId: (await createClient(user)).id });

    const renamedDesign = await user.requestJson('PATCH', `/v1/designs/${design.id}`, { name: 'Pool bar' });

    expect(renamedDesign).toMatchObject({ name: 'Pool bar', client: design.client, currentVersion: 1 });
  });

  test('a client can be linked later', async () => {
    const user = await signUpUser(server.baseUrl);
    const design = await createDesign(user);
    const { id, name } = await createClient(user);

    const linkedDesign = await user.requestJson<Design>('PATCH', `/v1/designs/${design.id}`, { clientId: id });

    expect(linkedDesign.client).toEqual({ id, name });
  });

  test('a null clientId unlinks the client', async () => {
    const user = await signUpUser(server.baseUrl);
    const design = await createDesign(user, { clientId: (await createClient(user)).id });

    const unlinkedDesign = await user.requestJson<Design>('PATCH', `/v1/designs/${design.id}`, { clientId: null });

    expect(unlinkedDesign.client).toBeNull();
  });

  test('deleting it also deletes its versions and quotes', async () => {
    const user = await signUpUser(server.baseUrl);
    const design = await createDesign(user);
    const quote = await createQuote(user, design.id);

    await user.requestJson('DELETE', `/v1/designs/${design.id}`);

    expect((await user.request('GET', `/v1/designs/${design.id}/versions/1`)).status).toBe(404);
    expect((await user.request('GET', `/v1/quotes/${quote.id}`)).status).toBe(404);
  });
});
