import {
  createDesign,
  removeMember,
  signUpAiUser,
  signUpTeammate,
  type ApiClient,
  type ApiResponse,
  type ApiUser,
} from '../../../dev/apiClient';
import { expectApiError } from '../support/responses';
import { PUBLIC_ROUTES, TEAM_ROUTES, type Route } from '../support/routeWalk/routes';
import { buildSampleRequest, hasJsonBody, type SampleRequest } from '../support/routeWalk/sampleRequests';
import { createTeamFixture, type TeamFixture } from '../support/routeWalk/teamFixture';
import { setUpTestServer } from '../support/setUpServer';

const READ_ROUTES = TEAM_ROUTES.filter(route => route.method === 'GET');
const WRITE_ROUTES = TEAM_ROUTES.filter(route => route.method !== 'GET');
const CREATE_ROUTES = TEAM_ROUTES.filter(route => route.method === 'POST' && hasJsonBody(route));
const ROUTES_WITH_IDS = TEAM_ROUTES.filter(route => route.path.includes(':'));

const server = setUpTestServer();
let fixture: TeamFixture;
let removedMember: ApiUser;
let otherUser: ApiUser;

beforeAll(async () => {
  fixture = await createTeamFixture(server);
  // No plan or consent check stops this user's requests.
  otherUser = await signUpAiUser(server.baseUrl);
  removedMember = await signUpTeammate(fixture.admin, { role: 'admin' });
  await removeMember(fixture.admin, removedMember.user.id);
});

async function sendSampleRequest(client: ApiClient, route: Route): Promise<ApiResponse<unknown>> {
  const { path, query, body } = await buildSampleRequest(route, fixture);
  const response = await client.request(route.method, path + query, body);
  if (response.status === 400) {
    throw new Error(`${route.name} needs a valid body in sampleRequests.ts: ${JSON.stringify(response.body)}`);
  }
  return response;
}

/** Returns the fixture's marker and ids that the response holds and the request did not. */
async function findLeakedValues(client: ApiClient, route: Route, request: SampleRequest): Promise<string[]> {
  const { body } = await client.request(route.method, request.path + request.query, request.body);
  const ids = Object.entries(fixture.parameters).flatMap(([name, value]) => (name.endsWith('Id') ? value : []));
  return [fixture.marker, ...ids].filter(
    value => JSON.stringify(body).includes(value) && !JSON.stringify(request).includes(value),
  );
}

function readFixtureData(): Promise<unknown[]> {
  return Promise.all(READ_ROUTES.map(async route => (await sendSampleRequest(fixture.admin, route)).body));
}

test.each(TEAM_ROUTES)('$name refuses a request without a token', async route => {
  expectApiError(await sendSampleRequest(server, route), 401, { code: 'unauthenticated' });
});

test.each(PUBLIC_ROUTES)("$name shows a visitor none of a team's data", async route => {
  const request = await buildSampleRequest(route, fixture);

  expect(await findLeakedValues(server, route, request)).toEqual([]);
});

test.each(TEAM_ROUTES)('$name refuses a removed member', async route => {
  expectApiError(await sendSampleRequest(removedMember, route), 404, { code: 'teamNotFound' });
});

test.each(ROUTES_WITH_IDS)("$name does not find another team's resource", async route => {
  expectApiError(await sendSampleRequest(otherUser, route), 404, { code: 'notFound' });
});

test.each(READ_ROUTES)("$name returns none of another team's data, with or without filters", async route => {
  const request = await buildSampleRequest(route, fixture);

  expect(await findLeakedValues(otherUser, route, request)).toEqual([]);
  expect(await findLeakedValues(otherUser, route, { ...request, query: '' })).toEqual([]);
});

test.each(WRITE_ROUTES)("$name neither returns nor changes another team's data", async route => {
  // A user of its own, because one of these routes deletes the caller.
  const user = await signUpAiUser(server.baseUrl);
  const originalData = await readFixtureData();

  const leakedValues = await findLeakedValues(user, route, await buildSampleRequest(route, fixture));

  expect(leakedValues).toEqual([]);
  expect(await readFixtureData()).toEqual(originalData);
});

test.each(CREATE_ROUTES)("$name does not treat another team's id as a repeated request", async route => {
  const request = await buildSampleRequest(route, fixture);
  const requests = Object.values(fixture.parameters).map(id => ({ ...request, body: { ...request.body, id } }));

  const leakedValues = await Promise.all(requests.map(repeat => findLeakedValues(otherUser, route, repeat)));

  expect(leakedValues.flat()).toEqual([]);
});

test("a design cannot be linked to another team's client", async () => {
  const design = await createDesign(otherUser);
  const { clientId } = fixture.parameters;

  const response = await otherUser.request('PATCH', `/v1/designs/${design.id}`, { clientId });

  expectApiError(response, 404, { code: 'notFound' });
});

test("the leak check detects the team's data in a response to its own admin", async () => {
  const route: Route = { name: 'GET /v1/clients', method: 'GET', path: '/v1/clients' };

  const leakedValues = await findLeakedValues(fixture.admin, route, { path: route.path, query: '' });

  expect(leakedValues).toEqual([fixture.marker, fixture.parameters.clientId]);
});
