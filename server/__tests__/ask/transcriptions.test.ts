import { MAX_AUDIO_BYTES } from '@patiowright/core';
import { signUpAiUser, signUpUser, type ApiResponse, type ApiUser } from '../../../dev/apiClient';
import { createOpenAiSpeechModel } from '../../src/integrations/ai/openAiSpeechModel';
import { respondWithError, respondWithJson, startAiMock } from '../support/aiMock';
import { buildUploadForm } from '../support/images';
import { expectApiError } from '../support/responses';
import { setUpServer } from '../support/setUpServer';
import { startTestServer } from '../support/testServer';

const M4A_HEADER = Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0');

const mock = setUpServer(startAiMock);
const server = setUpServer(() =>
  startTestServer({ integrations: { speechModel: createOpenAiSpeechModel(mock.config) } }),
);
let user: ApiUser;

beforeAll(async () => {
  user = await signUpAiUser(server.baseUrl);
});
beforeEach(() => mock.setResponders(respondWithJson({ text: ' Add a sink ' })));

function uploadRecording(sender: ApiUser, content: Buffer): Promise<ApiResponse<unknown>> {
  return sender.request('POST', '/v1/ask/transcriptions', buildUploadForm(content, 'audio'));
}

test('a recording is answered with its text', async () => {
  const { body } = await uploadRecording(user, M4A_HEADER);

  expect(body).toEqual({ text: 'Add a sink' });
});

test('without consent a recording does not reach the provider', async () => {
  const userWithoutConsent = await signUpUser(server.baseUrl, { plan: 'proPlus' });

  const response = await uploadRecording(userWithoutConsent, M4A_HEADER);

  expectApiError(response, 403, { code: 'aiConsentRequired' });
  expect(mock.requests).toEqual([]);
});

test('a file that is not audio is rejected', async () => {
  expectApiError(await uploadRecording(user, Buffer.from('plain text')), 422, { code: 'invalidAudio' });
});

test('a recording over 10 MB is rejected', async () => {
  expectApiError(await uploadRecording(user, Buffer.alloc(MAX_AUDIO_BYTES + 1)), 413, { code: 'payloadTooLarge' });
});

test('a recording that the provider cannot decode is rejected', async () => {
  mock.setResponders(respondWithError(400));

  expectApiError(await uploadRecording(user, M4A_HEADER), 422, { code: 'invalidAudio' });
});

test("the provider's outage is answered with aiUnavailable", async () => {
  mock.setResponders(respondWithError(503));

  expectApiError(await uploadRecording(user, M4A_HEADER), 502, { code: 'aiUnavailable' });
});
