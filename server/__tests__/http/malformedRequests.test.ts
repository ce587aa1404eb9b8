import { MAX_JSON_BODY_BYTES, type ApiErrorBody } from '@patiowright/core';
import fc from 'fast-check';
import { expectApiError } from '../support/responses';
import { listFieldPaths, replaceField } from '../support/routeWalk/fieldPaths';
import { ALL_ROUTES, insertPathParameters, type Route } from '../support/routeWalk/routes';
import { buildSampleRequest, hasJsonBody } from '../support/routeWalk/sampleRequests';
import { createTeamFixture, type TeamFixture } from '../support/routeWalk/teamFixture';
import { setUpTestServer } from '../support/setUpServer';

const NESTING_DEPTH = 2000;
const SEED = 20270108;

/** No field accepts these. */
const MALFORMED_VALUES = {
  wrongType: [true],
  nulCharacter: 'a\0b',
  hugeNumber: 1e308,
  deepNesting: JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
};

/** Some fields accept these. */
const UNUSUAL_VALUES = {
  missing: undefined,
  null: null,
  negative: -1,
  fraction: 0.0001,
  integerOverflow: 2 ** 31,
  emptyString: '',
  emptyObject: {},
  longString: 'a'.repeat(6000),
  unpairedSurrogate: '\ud800',
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: SEED, numRuns: 3 }),
};

const MALFORMED_URL_SEGMENTS = ['a%00b', '%E0%A4%A', '99999999999999999999', '-1'];
const QUERY_PARAMETER_NAMES = ['cursor', 'limit', 'search', 'status', 'clientId', 'designId'];

type Outcome = { input: string; status: number; message?: string };

const server = setUpTestServer();
let fixture: TeamFixture;

beforeAll(async () => {
  fixture = await createTeamFixture(server);
});

/** Sends the route's sample body with each value in place of each field, at any depth, and of the whole body. */
async function sendAlteredBodies(route: Route, team: TeamFixture, valueByName: object): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  let sample = await buildSampleRequest(route, team);
  for (const fieldPath of listFieldPaths(sample.body)) {
    for (const [valueName, value] of Object.entries(valueByName)) {
      const alteredBody = replaceField(sample.body, fieldPath, value);
      const { status, body } = await team.admin.request<Partial<ApiErrorBody>>(route.method, sample.path, alteredBody);
      outcomes.push({ input: `${valueName} at /${fieldPath.join('/')}`, status, message: body.error?.message });
      if (status < 400) {
        // A new sample has new ids, so the server does not answer it as a repeated request.
        sample = await buildSampleRequest(route, team);
      }
    }
  }
  return outcomes;
}

function listMalformedUrls(route: Route, segment: string): string[] {
  const { parameters } = fixture;
  const validPath = insertPathParameters(route, parameters);
  const paths = Object.keys(parameters).map(name => insertPathParameters(route, { ...parameters, [name]: segment }));
  const queries = route.method === 'GET' ? QUERY_PARAMETER_NAMES.map(name => `?${name}=${segment}`) : [];
  return [...paths.filter(path => path !== validPath), ...queries.map(query => validPath + query)];
}

function postRawBody(body: string, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(`${server.baseUrl}/v1/auth/codes`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

test.each(ALL_ROUTES.filter(hasJsonBody))('$name refuses each malformed field with a message', async route => {
  const outcomes = await sendAlteredBodies(route, fixture, MALFORMED_VALUES);

  expect(outcomes.filter(({ status, message }) => status < 400 || status >= 500 || !message)).toEqual([]);
});

test.each(ALL_ROUTES.filter(route => route.method !== 'GET'))('no body causes a server error in $name', async route => {
  // An accepted deletion must not remove a resource of the shared fixture.
  const team = route.method === 'DELETE' ? await createTeamFixture(server) : fixture;

  const outcomes = await sendAlteredBodies(route, team, hasJsonBody(route) ? UNUSUAL_VALUES : MALFORMED_VALUES);

  expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
});

test.each(ALL_ROUTES)('no path or query parameter causes a server error in $name', async route => {
  const { body } = await buildSampleRequest(route, fixture);
  const urls = MALFORMED_URL_SEGMENTS.flatMap(segment => listMalformedUrls(route, segment));

  const responses = await Promise.all(urls.map(url => fixture.admin.request(route.method, url, body)));

  expect(urls.filter((_url, index) => responses[index].status >= 500)).toEqual([]);
});

test.each([
  '/v1/designs/not-a-uuid',
  '/v1/designs/%E0%A4%A',
  '/v1/designs/:designId/versions/99999999999',
  '/v1/designs/:designId/versions?cursor=e30',
  '/v1/designs?cursor=garbage',
  '/v1/designs?limit=101',
  '/v1/designs?search=a%00b',
  '/v1/clients?search=a&search=b',
  '/v1/quotes',
])('GET %s is an invalid request', async path => {
  const response = await fixture.admin.request('GET', path.replace(':designId', fixture.parameters.designId));

  expectApiError(response, 400, { code: 'invalidRequest' });
});

test('a body that is not JSON is an invalid request', async () => {
  const response = await postRawBody('{"email":');

  expect(await response.json()).toMatchObject({ error: { code: 'invalidRequest' } });
});

test('a body that does not match its content encoding is an invalid request', async () => {
  const response = await postRawBody('{}', { 'Content-Encoding': 'gzip' });

  expect(await response.json()).toMatchObject({ error: { code: 'invalidRequest' } });
});

test('a JSON body over 256 KB is too large', async () => {
  const response = await fixture.admin.request('POST', '/v1/clients', { name: 'a'.repeat(MAX_JSON_BODY_BYTES) });

  expectApiError(response, 413, { code: 'payloadTooLarge' });
});
