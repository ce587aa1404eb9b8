import { createDesignSpec, type AskReply, type DesignIntent } from '@patiowright/core';
import { signUpAiUser, type ApiResponse, type ApiUser } from '../../../dev/apiClient';
import { buildAddIntent, buildWidthIntent } from '../../../dev/server/fakes/languageModel/intentBuilders';
import type { ModelReply } from '../../src/ask/modelReply';
import { createOpenAiLanguageModel } from '../../src/integrations/ai/openAiLanguageModel';
import { ModelError } from '../../src/integrations/ai/types';
import {
  respondWithError,
  respondWithOutput,
  respondWithRefusal,
  respondWithText,
  startAiMock,
  type Responder,
} from '../support/aiMock';
import { expectApiError } from '../support/responses';
import { setUpServer } from '../support/setUpServer';
import { startTestServer } from '../support/testServer';

const SPEC = createDesignSpec('straight');
const TALL_FRIDGE_INTENT = buildAddIntent('section-1', 'FRG-BLAZE-24', { kind: 'area', area: 'left' });
const UNKNOWN_SKU_INTENT = buildAddIntent('section-1', 'FRG-UNKNOWN', { kind: 'area', area: 'left' });

const mock = setUpServer(startAiMock);
const server = setUpServer(() =>
  startTestServer({ integrations: { languageModel: createOpenAiLanguageModel(mock.config) } }),
);
let user: ApiUser;

beforeAll(async () => {
  user = await signUpAiUser(server.baseUrl);
});

function respondWithReply(reply: ModelReply): Responder {
  return respondWithOutput({ reply });
}

function respondWithEdit(...intents: DesignIntent[]): Responder {
  return respondWithReply({ kind: 'edit', intents });
}

function sendAskRequest(overrides: object = {}): Promise<ApiResponse<AskReply>> {
  return user.request<AskReply>('POST', '/v1/ask', { text: 'Change it', spec: SPEC, ...overrides });
}

test('an edit is answered with its commands, the edited design and the priced changes', async () => {
  mock.setResponders(respondWithEdit(buildWidthIntent('section-1', 108)));

  const { body } = await sendAskRequest();

  expect(body).toMatchObject({
    commands: [{ type: 'resizeSection', sectionId: 'section-1', widthIn: 108 }],
    spec: { sections: [{ widthIn: 108 }] },
    changes: [{ title: 'Width 96 → 108 in', priceDeltaCents: 61_500 }],
    message: null,
  });
});

test("the model's question is passed on with an unchanged design", async () => {
  mock.setResponders(respondWithReply({ kind: 'message', message: 'Gas or charcoal?' }));

  const { body } = await sendAskRequest();

  expect(body).toEqual({ commands: [], spec: SPEC, changes: [], message: 'Gas or charcoal?' });
});

test('a blank message from the model is replaced with advice', async () => {
  mock.setResponders(respondWithReply({ kind: 'message', message: ' ' }));

  const { body } = await sendAskRequest();

  expect(body.message).toContain('Try describing a kitchen');
});

test('an edit that changes nothing is answered with a message', async () => {
  mock.setResponders(respondWithEdit(buildWidthIntent('section-1', 96)));

  const { body } = await sendAskRequest();

  expect(body).toMatchObject({ commands: [], message: expect.stringContaining('nothing to change') });
});

test("the model's refusal is answered with a message", async () => {
  mock.setResponders(respondWithRefusal());

  const { body } = await sendAskRequest();

  expect(body).toMatchObject({ commands: [], message: expect.stringContaining('can’t help') });
});

test('a clamped size is rejected with the limit, without a second attempt', async () => {
  mock.setResponders(respondWithEdit(buildWidthIntent('section-1', 360)));

  const response = await sendAskRequest();

  expectApiError(response, 422, { code: 'editRejected', reason: 'Sections can be up to 20 ft wide.' });
  expect(mock.requests).toHaveLength(1);
});

describe('after an edit that breaks a rule', () => {
  test('the model receives the reason and the suggested fix', async () => {
    mock.setResponders(respondWithEdit(TALL_FRIDGE_INTENT), respondWithReply({ kind: 'acceptFix' }));

    await sendAskRequest();

    expect(mock.requests[1].body.input).toContainEqual({
      role: 'developer',
      content: expect.stringMatching(/needs a 37″ counter.*Raise to 37″/),
    });
  });

  test('an accepted fix is listed among the changes', async () => {
    mock.setResponders(respondWithEdit(TALL_FRIDGE_INTENT), respondWithReply({ kind: 'acceptFix' }));

    const { body } = await sendAskRequest();

    expect(body.changes).toMatchObject([{ title: 'Height 36 → 37 in' }, { kind: 'added' }]);
  });

  test('a corrected edit replaces it', async () => {
    mock.setResponders(respondWithEdit(UNKNOWN_SKU_INTENT), respondWithEdit(buildWidthIntent('section-1', 120)));

    const { body } = await sendAskRequest();

    expect(body.changes).toMatchObject([{ title: 'Width 96 → 120 in' }]);
  });

  test.each([
    ['repeats an unknown SKU', respondWithEdit(UNKNOWN_SKU_INTENT)],
    ['sends an empty edit', respondWithEdit()],
    ['accepts a fix that was not offered', respondWithReply({ kind: 'acceptFix' })],
    ['claims success in a message', respondWithReply({ kind: 'message', message: 'Done!' })],
  ])('the user gets the reason when the model %s', async (_description, secondResponder) => {
    mock.setResponders(respondWithEdit(UNKNOWN_SKU_INTENT), secondResponder);

    const response = await sendAskRequest();

    expectApiError(response, 422, { code: 'editRejected', reason: 'That product isn’t in the catalog.' });
  });
});

test.each([
  ['truncated output', respondWithText('{"reply":', 'incomplete')],
  ['malformed output', respondWithOutput({ reply: { kind: 'edit', intents: [{ type: 'paint' }] } })],
  ["the provider's 429", respondWithError(429)],
])('%s is answered with aiUnavailable', async (_description, responder) => {
  mock.setResponders(responder);

  expectApiError(await sendAskRequest(), 502, { code: 'aiUnavailable' });
});

test("the model's timeout is answered with aiTimeout", async () => {
  const { languageModel } = server.context.integrations;
  jest.spyOn(languageModel, 'generateObject').mockRejectedValueOnce(new ModelError('timeout'));

  expectApiError(await sendAskRequest(), 504, { code: 'aiTimeout' });
});

test('of the request, the provider receives only the text and the design', async () => {
  mock.setResponders(respondWithEdit());
  const client = { name: 'Lakeview residence', siteAddress: '12 Lakeview Drive' };

  await sendAskRequest({ client, spec: { ...SPEC, client } });

  expect(mock.requests[0].body.input).toEqual([
    { role: 'user', content: JSON.stringify({ text: 'Change it', spec: SPEC, warnings: [] }) },
  ]);
});

test('the provider receives the catalog', async () => {
  mock.setResponders(respondWithEdit());

  await sendAskRequest();

  expect(mock.requests[0].body.instructions).toContain('GRL-BLAZE-LTE-32 | grill | Blaze Premium LTE+ 32 in gas grill');
});

test.each([
  ['homeowner', true],
  ['contractor', false],
] as const)('the instructions for a %s hold catalog prices: %s', async (accountType, hasPrices) => {
  const sender = await signUpAiUser(server.baseUrl);
  await sender.requestJson('PATCH', '/v1/me', { accountType });
  mock.setResponders(respondWithReply({ kind: 'message', message: 'Which one?' }));

  await sender.requestJson('POST', '/v1/ask', { text: 'What does a grill cost?', spec: SPEC });

  expect(String(mock.requests[0].body.instructions).includes('32 in gas grill | 209999')).toBe(hasPrices);
});
