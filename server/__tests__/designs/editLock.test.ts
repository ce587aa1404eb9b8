import type { Design, DesignLock } from '@patiowright/core';
import {
  buildVersionRequest,
  createDesign,
  saveVersion,
  signUpTeammate,
  signUpUser,
  updateQuoteSettings,
  type ApiUser,
} from '../../../dev/apiClient';
import { deleteMembership } from '../support/memberships';
import { countByStatus, expectApiError } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

type LockedDesign = { holder: ApiUser; teammate: ApiUser; design: Design; lockPath: string };

async function createLockedDesign(): Promise<LockedDesign> {
  const teammate = await signUpUser(server.baseUrl);
  const holder = await signUpTeammate(teammate, { displayName: 'Crew tester' });
  const design = await createDesign(holder);
  const lockPath = `/v1/designs/${design.id}/lock`;
  await holder.requestJson('PUT', lockPath);
  return { holder, teammate, design, lockPath };
}

test("a second member is told the holder's name", async () => {
  const { teammate, lockPath } = await createLockedDesign();

  const response = await teammate.request('PUT', lockPath);

  expectApiError(response, 423, { code: 'designLocked', holderName: 'Crew tester' });
});

test('the holder saves, and a renewal reports the new version', async () => {
  const { holder, design, lockPath } = await createLockedDesign();
  await saveVersion(holder, design.id);

  const lock = await holder.requestJson<DesignLock>('PUT', lockPath);

  expect(lock.currentVersion).toBe(2);
});

test('a second member cannot save', async () => {
  const { teammate, design } = await createLockedDesign();

  const response = await teammate.request('POST', `/v1/designs/${design.id}/versions`, buildVersionRequest(design));

  expectApiError(response, 423, { code: 'designLocked' });
});

test('a second member cannot delete the design', async () => {
  const { teammate, design } = await createLockedDesign();

  const response = await teammate.request('DELETE', `/v1/designs/${design.id}`);

  expectApiError(response, 423, { code: 'designLocked' });
});

test('a second member can change the quote settings', async () => {
  const { teammate, design } = await createLockedDesign();

  const settings = await updateQuoteSettings(teammate, design.id, { taxPct: 8 });

  expect(settings.taxPct).toBe(8);
});

test('the lock expires after 15 minutes', async () => {
  const { teammate, lockPath } = await createLockedDesign();

  server.clock.advanceTime({ minutes: 15 });

  expect((await teammate.request('PUT', lockPath)).status).toBe(200);
});

test('a renewal restarts the 15 minutes', async () => {
  const { holder, teammate, lockPath } = await createLockedDesign();
  server.clock.advanceTime({ minutes: 14 });

  await holder.requestJson('PUT', lockPath);
  server.clock.advanceTime({ minutes: 14 });

  expect((await teammate.request('PUT', lockPath)).status).toBe(423);
});

test('a released lock goes to exactly one of two members who request it at once', async () => {
  const { holder, teammate, lockPath } = await createLockedDesign();
  await holder.requestJson('DELETE', lockPath);

  const responses = await Promise.all([teammate.request('PUT', lockPath), holder.request('PUT', lockPath)]);

  expect(countByStatus(responses)).toEqual({ 200: 1, 423: 1 });
});

test('a second member can save after the holder releases the lock', async () => {
  const { holder, teammate, design, lockPath } = await createLockedDesign();

  await holder.requestJson('DELETE', lockPath);

  expect(await saveVersion(teammate, design.id)).toEqual({ version: 2 });
});

test("a second member cannot release the holder's lock", async () => {
  const { teammate, lockPath } = await createLockedDesign();

  await teammate.requestJson('DELETE', lockPath);

  expect((await teammate.request('PUT', lockPath)).status).toBe(423);
});

test("a removed member's lock is void", async () => {
  const { holder, teammate, lockPath } = await createLockedDesign();

  await deleteMembership(server, holder);

  expect((await teammate.request('PUT', lockPath)).status).toBe(200);
});
