import { DEFAULT_QUOTE_SETTINGS, type Client, type Design, type Quote } from '@patiowright/core';
import {
  buildDesignRequest,
  buildQuoteRequest,
  buildVersionRequest,
  createClient,
  createDesign,
  createQuote,
  getDesign,
  signUpUser,
  type ApiUser,
  type HttpMethod,
} from '../../../dev/apiClient';
import { buildUploadForm, createImage } from '../support/images';
import { expectApiError, fetchNames } from '../support/responses';
import { startTestServer, type TestServer } from '../support/testServer';

let owner: ApiUser;
let otherUser: ApiUser;
let client: Client;
let design: Design;
let quote: Quote;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  owner = await signUpUser(server.baseUrl, { plan: 'pro' });
  otherUser = await signUpUser(server.baseUrl, { plan: 'pro' });
  client = await createClient(owner);
  design = await createDesign(owner, { clientId: client.id });
  quote = await createQuote(owner, design.id);
});
afterAll(() => server.stop());

function insertOwnerIds(path: string): string {
  return path.replace(':clientId', client.id).replace(':designId', design.id).replace(':quoteId', quote.id);
}

test.each<{ method: HttpMethod; path: string; buildBody?: () => unknown }>([
  { method: 'GET', path: '/v1/clients/:clientId' },
  { method: 'PATCH', path: '/v1/clients/:clientId', buildBody: () => ({ name: 'Changed' }) },
  { method: 'DELETE', path: '/v1/clients/:clientId' },
  { method: 'POST', path: '/v1/clients', buildBody: () => ({ id: client.id, name: 'Changed' }) },
  { method: 'GET', path: '/v1/designs/:designId' },
  { method: 'PATCH', path: '/v1/designs/:designId', buildBody: () => ({ name: 'Changed' }) },
  { method: 'DELETE', path: '/v1/designs/:designId' },
  { method: 'POST', path: '/v1/designs', buildBody: () => buildDesignRequest({ id: design.id }) },
  { method: 'PUT', path: '/v1/designs/:designId/lock' },
  { method: 'DELETE', path: '/v1/designs/:designId/lock' },
  { method: 'GET', path: '/v1/designs/:designId/versions' },
  { method: 'POST', path: '/v1/designs/:designId/versions', buildBody: () => buildVersionRequest(design) },
  { method: 'GET', path: '/v1/designs/:designId/versions/1' },
  {
    method: 'PUT',
    path: '/v1/designs/:designId/versions/1/thumbnail',
    buildBody: async () => buildUploadForm(await createImage().toBuffer()),
  },
  { method: 'GET', path: '/v1/designs/:designId/quote-settings' },
  {
    method: 'PUT',
    path: '/v1/designs/:designId/quote-settings',
    buildBody: () => ({ ...DEFAULT_QUOTE_SETTINGS, markupPct: 5 }),
  },
  { method: 'GET', path: '/v1/quotes?designId=:designId' },
  { method: 'GET', path: '/v1/quotes/:quoteId' },
  { method: 'POST', path: '/v1/quotes', buildBody: () => buildQuoteRequest(owner, design.id) },
])("$method $path with another team's id is not found and changes nothing", async ({ method, path, buildBody }) => {
  const response = await otherUser.request(method, insertOwnerIds(path), await buildBody?.());

  expectApiError(response, 404, { code: 'notFound' });
  expect(await getDesign(owner, design.id)).toEqual(design);
});

test("a design cannot be created for another team's client", async () => {
  const response = await otherUser.request('POST', '/v1/designs', buildDesignRequest({ clientId: client.id }));

  expectApiError(response, 404, { code: 'notFound' });
});

test("a design cannot be linked to another team's client", async () => {
  const ownDesign = await createDesign(otherUser);

  const response = await otherUser.request('PATCH', `/v1/designs/${ownDesign.id}`, { clientId: client.id });

  expectApiError(response, 404, { code: 'notFound' });
});

test.each(['/v1/clients', '/v1/designs'])("%s lists nothing of another team's", async path => {
  const newUser = await signUpUser(server.baseUrl);

  expect(await fetchNames(newUser, path)).toEqual([]);
});
