import { createDesignSpec, type Design } from '@patiowright/core';
import {
  buildVersionRequest,
  createDesign,
  getDesign,
  saveVersion,
  signInUser,
  signUpTeammate,
  signUpUser,
  type ApiResponse,
  type ApiUser,
} from '../../../dev/apiClient';
import { countByStatus, expectApiError, fetchPages, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

function postVersion(user: ApiUser, design: Design, body = buildVersionRequest(design)): Promise<ApiResponse<unknown>> {
  return user.request('POST', `/v1/designs/${design.id}/versions`, body);
}

test('a save adds the next version and leaves the previous one unchanged', async () => {
  const user = await signUpUser(server.baseUrl);
  const design = await createDesign(user);

  const saved = await saveVersion(user, design.id, { spec: createDesignSpec('U') });

  expect(saved).toEqual({ version: 2 });
  expect(await user.requestJson('GET', `/v1/designs/${design.id}/versions/1`)).toMatchObject({ spec: design.spec });
});

test('a save that is retried after a lost response adds one version', async () => {
  const user = await signUpUser(server.baseUrl);
  const design = await createDesign(user);
  const body = buildVersionRequest(design);

  const responses = await sendConcurrently(2, () => postVersion(user, design, body));

  expect(responses.map(response => response.body)).toEqual([{ version: 2 }, { version: 2 }]);
  expect((await getDesign(user, design.id)).currentVersion).toBe(2);
});

test('a retry returns its first result although a teammate has since locked and saved the design', async () => {
  const user = await signUpUser(server.baseUrl);
  const teammate = await signUpTeammate(user);
  const design = await createDesign(user);
  const body = buildVersionRequest(design);
  await postVersion(user, design, body);
  await teammate.requestJson('PUT', `/v1/designs/${design.id}/lock`);
  await saveVersion(teammate, design.id);

  const retry = await postVersion(user, design, body);

  expect(retry.body).toEqual({ version: 2 });
});

test('two phones that each save from version 3 give versions 4 and 5', async () => {
  const firstPhone = await signUpUser(server.baseUrl);
  const secondPhone = await signInUser(server.baseUrl, firstPhone.email);
  const design = await createDesign(firstPhone);
  await saveVersion(firstPhone, design.id);
  await saveVersion(firstPhone, design.id);
  const secondBody = buildVersionRequest(design, { baseVersion: 3 });

  const firstSave = await saveVersion(firstPhone, design.id, { baseVersion: 3 });
  const conflict = await postVersion(secondPhone, design, secondBody);
  const resentSave = await postVersion(secondPhone, design, { ...secondBody, baseVersion: 4 });

  expect(firstSave).toEqual({ version: 4 });
  expectApiError(conflict, 409, { code: 'versionConflict', currentVersion: 4 });
  expect(resentSave.body).toEqual({ version: 5 });
});

test('one of several concurrent saves from the same version is stored', async () => {
  const user = await signUpUser(server.baseUrl);
  const design = await createDesign(user);

  const responses = await sendConcurrently(15, () => postVersion(user, design));

  expect(countByStatus(responses)).toEqual({ 201: 1, 409: 14 });
});

test('a spec that violates a design rule is rejected', async () => {
  const user = await signUpUser(server.baseUrl);
  const design = await createDesign(user);

  const response = await postVersion(
    user,
    design,
    buildVersionRequest(design, { spec: { ...design.spec, layout: 'U' } }),
  );

  expectApiError(response, 422, { code: 'invalidSpec' });
});

test('a save of a design that a teammate deleted is not found', async () => {
  const user = await signUpUser(server.baseUrl);
  const teammate = await signUpTeammate(user);
  const design = await createDesign(user);
  await teammate.requestJson('DELETE', `/v1/designs/${design.id}`);

  const response = await postVersion(user, design);

  expectApiError(response, 404, { code: 'notFound' });
});

test('versions are paged newest first, with their authors and notes', async () => {
  const user = await signUpUser(server.baseUrl, { displayName: 'Admin tester' });
  const teammate = await signUpTeammate(user, { displayName: 'Crew tester' });
  const design = await createDesign(user);
  await saveVersion(teammate, design.id, { note: 'Wider bar' });

  const pages = await fetchPages(user, `/v1/designs/${design.id}/versions`, { limit: '1' });

  expect(pages).toMatchObject([
    [{ version: 2, authorName: 'Crew tester', note: 'Wider bar', spec: design.spec }],
    [{ version: 1, authorName: 'Admin tester', note: null, spec: design.spec }],
  ]);
});
