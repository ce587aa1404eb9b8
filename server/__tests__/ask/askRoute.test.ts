import {
  ASK_SUGGESTIONS,
  createDesignSpec,
  DESIGN_TEMPLATES,
  LAYOUTS,
  listAskSuggestions,
  MAX_ASK_TEXT_LENGTH,
  type AskReply,
  type AskRequest,
} from '@patiowright/core';
import { setAiConsent, setPlan, signUpAiUser, type ApiResponse, type ApiUser } from '../../../dev/apiClient';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import { countByStatus, expectApiError, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();
let user: ApiUser;

beforeAll(async () => {
  user = await signUpAiUser(server.baseUrl);
});

function sendAskRequest(sender: ApiUser, overrides: Partial<AskRequest> = {}): Promise<ApiResponse<AskReply>> {
  return sender.request<AskReply>('POST', '/v1/ask', {
    text: ASK_SUGGESTIONS.lengthen,
    spec: createDesignSpec('straight'),
    ...overrides,
  });
}

test('Ask needs Pro+', async () => {
  const proUser = await signUpAiUser(server.baseUrl);
  await setPlan(proUser, 'pro');

  expectApiError(await sendAskRequest(proUser), 402, { code: 'planRequired', feature: 'ask' });
});

test('Ask stops working when consent is withdrawn', async () => {
  const withdrawingUser = await signUpAiUser(server.baseUrl);
  await setAiConsent(withdrawingUser, false);

  expectApiError(await sendAskRequest(withdrawingUser), 403, { code: 'aiConsentRequired' });
});

test.each([
  ['blank', ' '],
  ['too long', 'a'.repeat(MAX_ASK_TEXT_LENGTH + 1)],
])('text that is %s is rejected', async (_description, text) => {
  expectApiError(await sendAskRequest(user, { text }), 400, { code: 'invalidRequest' });
});

test('an invalid design is rejected', async () => {
  const response = await sendAskRequest(user, { spec: { ...createDesignSpec('straight'), layout: 'U' } });

  expectApiError(response, 422, { code: 'invalidSpec' });
});

describe('at the production rate limits', () => {
  const limitedServer = setUpTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

  test('a user can send 20 requests a minute', async () => {
    const limitedUser = await signUpAiUser(limitedServer.baseUrl);

    const responses = await sendConcurrently(22, () => sendAskRequest(limitedUser));

    expect(countByStatus(responses)).toEqual({ 200: 20, 429: 2 });
  });
});

describe('the fake language model', () => {
  const startingDesigns = [
    ...LAYOUTS.map(layout => ({ name: layout, spec: createDesignSpec(layout) })),
    ...DESIGN_TEMPLATES,
  ];
  const suggestedRequests = startingDesigns.flatMap(({ name, spec }) =>
    listAskSuggestions(spec, STARTER_CATALOG).map(text => ({ name, spec, text })),
  );

  test.each(suggestedRequests)('proposes changes to $name for "$text"', async ({ text, spec }) => {
    const { body } = await sendAskRequest(user, { text, spec });

    expect(body).toMatchObject({ message: null });
  });

  test('ignores letter case and punctuation', async () => {
    const { body } = await sendAskRequest(user, { text: 'MAKE it, a foot longer!' });

    expect(body.spec.sections[0].widthIn).toBe(108);
  });

  test('says that it is a stand-in for any other request', async () => {
    const { body } = await sendAskRequest(user, { text: 'Add a hot tub' });

    expect(body.message).toContain('stand-in');
  });
});
