import { getPart, type Catalog } from '@patiowright/core';
import { createApiClient, signUpUser, type ApiClient } from '../../dev/apiClient';
import { STARTER_CATALOG } from '../../dev/starterCatalog';
import { getCatalog, saveProduct } from '../src/catalog/catalog';
import { migrateDatabase } from '../src/db/migrate';
import { setUpTestServer } from './support/setUpServer';

const FRAME = getPart(STARTER_CATALOG, 'STR-FRAME');

const server = setUpTestServer();

afterEach(() => saveProduct(server.context, FRAME));

async function createRevalidatingClient(): Promise<ApiClient> {
  const user = await signUpUser(server.baseUrl);
  const { headers } = await user.request('GET', '/v1/catalog');
  return createApiClient(server.baseUrl, {
    Authorization: `Bearer ${user.tokens.accessToken}`,
    'If-None-Match': String(headers.get('ETag')),
    // Without this header fetch sends no-cache, which asks for a full response.
    'Cache-Control': 'max-age=0',
  });
}

test('a new database serves the starter catalog in its order', async () => {
  const user = await signUpUser(server.baseUrl);

  const catalog = await user.requestJson('GET', '/v1/catalog');

  expect(catalog).toEqual(STARTER_CATALOG);
});

test('an unchanged catalog is not sent again', async () => {
  const client = await createRevalidatingClient();

  const response = await client.request('GET', '/v1/catalog');

  expect(response.status).toBe(304);
});

test('a price change is served on the next request', async () => {
  const client = await createRevalidatingClient();
  await saveProduct(server.context, { ...FRAME, pricePerFtCents: 25_000 });

  const catalog = await client.requestJson<Catalog>('GET', '/v1/catalog');

  expect(getPart(catalog, FRAME.sku).pricePerFtCents).toBe(25_000);
});

test("a restart keeps the manufacturer's changes", async () => {
  await saveProduct(server.context, { ...FRAME, pricePerFtCents: 25_000 });

  await migrateDatabase(server.context);

  expect(getPart(await getCatalog(server.context), FRAME.sku).pricePerFtCents).toBe(25_000);
});
