import { createDesignSpec, MONTHLY_RENDER_LIMIT } from '@patiowright/core';
import { setAiConsent, signUpTeammate } from '../../dev/apiClient';
import { buildAddIntent } from '../../dev/server/fakes/languageModel/intentBuilders';
import { createImage } from './support/images';
import {
  createRenderFixture,
  fetchRemainingCount,
  fetchRenders,
  requestRender,
  type RenderFixture,
} from './support/renders';
import { expectApiError } from './support/responses';
import { setUpTestServer } from './support/setUpServer';

const editImage = jest.fn();
const generateObject = jest.fn();

const server = setUpTestServer({ integrations: { imageModel: { editImage }, languageModel: { generateObject } } });
let fixture: RenderFixture;

beforeEach(async () => {
  editImage.mockReset().mockResolvedValue(await createImage().jpeg().toBuffer());
  fixture = await createRenderFixture(server);
});

async function createFailedRender(): Promise<string> {
  const { body: render } = await requestRender(fixture);
  editImage.mockRejectedValueOnce(new Error('Forced failure'));
  await server.runJobs();
  editImage.mockClear();
  return render.id;
}

describe('a render that is queued when its user withdraws consent', () => {
  beforeEach(async () => {
    await requestRender(fixture);
    await setAiConsent(fixture.user, false);
    await server.runJobs();
  });

  test('is not sent to the provider', () => {
    expect(editImage).not.toHaveBeenCalled();
  });

  test('fails', async () => {
    expect(await fetchRenders(fixture)).toMatchObject([{ state: 'failed', error: 'interrupted' }]);
  });

  test('uses no quota', async () => {
    expect(await fetchRemainingCount(fixture)).toBe(MONTHLY_RENDER_LIMIT);
  });
});

test('a retried render needs the consent of the teammate who retried it', async () => {
  const renderId = await createFailedRender();
  const teammate = await signUpTeammate(fixture.user);
  await setAiConsent(teammate, true);
  await teammate.requestJson('POST', `/v1/renders/${renderId}/retry`);

  await setAiConsent(teammate, false);
  await server.runJobs();

  expect(editImage).not.toHaveBeenCalled();
});

test('a render is not sent after its user has deleted their account', async () => {
  await signUpTeammate(fixture.user);
  await requestRender(fixture);

  await fixture.user.requestJson('DELETE', '/v1/me');
  await server.runJobs();

  expect(editImage).not.toHaveBeenCalled();
});

test('a render is unaffected by the consent of another member', async () => {
  await requestRender(fixture);

  await setAiConsent(await signUpTeammate(fixture.user), false);
  await server.runJobs();

  expect(await fetchRenders(fixture)).toMatchObject([{ state: 'done' }]);
});

test('Ask makes no second attempt after consent is withdrawn during the first', async () => {
  const rejectedIntent = buildAddIntent('section-1', 'FRG-UNKNOWN', { kind: 'area', area: 'left' });
  generateObject.mockImplementation(async () => {
    await setAiConsent(fixture.user, false);
    return { reply: { kind: 'edit', intents: [rejectedIntent] } };
  });

  const response = await fixture.user.request('POST', '/v1/ask', {
    text: 'Add a fridge',
    spec: createDesignSpec('straight'),
  });

  expectApiError(response, 403, { code: 'aiConsentRequired' });
  expect(generateObject).toHaveBeenCalledTimes(1);
});
