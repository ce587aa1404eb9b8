import { z } from 'zod';
import { parseConfig } from '../../src/config';
import { aiConfigSchema } from '../../src/integrations/ai/openAiClient';
import { createOpenAiImageModel } from '../../src/integrations/ai/openAiImageModel';
import { createOpenAiLanguageModel } from '../../src/integrations/ai/openAiLanguageModel';
import { createOpenAiSpeechModel } from '../../src/integrations/ai/openAiSpeechModel';
import {
  respondWithError,
  respondWithJson,
  respondWithOutput,
  respondWithRefusal,
  respondWithStalledBody,
  respondWithText,
  startAiMock,
  type AiMock,
} from '../support/aiMock';
import { createImage } from '../support/images';

const LONG_TIMEOUT_MS = 10_000;
const SHORT_TIMEOUT_MS = 200;

let mock: AiMock;

beforeEach(async () => {
  mock = await startAiMock();
});
afterEach(() => mock.stop());

function generateObject({ timeoutMs = LONG_TIMEOUT_MS } = {}): Promise<unknown> {
  return createOpenAiLanguageModel(mock.config).generateObject({
    instructions: 'State the width.',
    messages: [{ role: 'user', content: 'Eight feet' }],
    schema: z.object({ widthIn: z.number() }),
    timeoutMs,
  });
}

function transcribeAudio({ timeoutMs = LONG_TIMEOUT_MS } = {}): Promise<string> {
  const audio = { content: Buffer.from('audio'), name: 'speech.m4a', mimeType: 'audio/mp4' };
  return createOpenAiSpeechModel(mock.config).transcribeAudio({ audio, vocabulary: ['Blaze', 'Coyote'], timeoutMs });
}

async function editImage({ timeoutMs = LONG_TIMEOUT_MS, width = 80, height = 60 } = {}): Promise<Buffer> {
  const image = { content: await createImage({ width, height }).toBuffer(), name: 'yard.png', mimeType: 'image/png' };
  return createOpenAiImageModel(mock.config).editImage({ image, prompt: 'Add shadows.', timeoutMs });
}

test('a blank base URL is a configuration error', () => {
  expect(() => parseConfig(aiConfigSchema, { ...mock.config, AI_BASE_URL: '' })).toThrow('AI_BASE_URL is not set');
});

describe.each([
  ['language', generateObject],
  ['speech', transcribeAudio],
  ['image', editImage],
])('a failed request to the %s model', (_modelName, sendRequest) => {
  test.each([
    [400, 'invalidInput'],
    [429, 'rateLimit'],
    [500, 'unavailable'],
  ])('with status %i rejects with %s and is not retried', async (status, reason) => {
    mock.setResponders(respondWithError(status));

    await expect(sendRequest()).rejects.toMatchObject({ reason });
    expect(mock.requests).toHaveLength(1);
  });

  test('whose body stalls rejects with timeout', async () => {
    mock.setResponders(respondWithStalledBody());

    await expect(sendRequest({ timeoutMs: SHORT_TIMEOUT_MS })).rejects.toMatchObject({ reason: 'timeout' });
  });
});

describe('the language model', () => {
  test('resolves to the parsed output', async () => {
    mock.setResponders(respondWithOutput({ widthIn: 96 }));

    await expect(generateObject()).resolves.toEqual({ widthIn: 96 });
  });

  test('requests strict output from the configured model, which the provider must not store', async () => {
    mock.setResponders(respondWithOutput({ widthIn: 96 }));

    await generateObject();

    expect(mock.requests).toMatchObject([
      { path: '/responses', body: { model: 'test-language-model', store: false, text: { format: { strict: true } } } },
    ]);
  });

  test.each([
    ['a refusal', 'refusal', respondWithRefusal()],
    ['truncated output', 'truncation', respondWithText('{"width', 'incomplete')],
    ['output that is not JSON', 'malformedOutput', respondWithText('Eight feet')],
    ['output of another shape', 'malformedOutput', respondWithOutput({ widthIn: 'wide' })],
  ])('rejects %s with %s', async (_description, reason, responder) => {
    mock.setResponders(responder);

    await expect(generateObject()).rejects.toMatchObject({ reason });
  });
});

test('the speech model uploads the recording with its type and the vocabulary', async () => {
  mock.setResponders(respondWithJson({ text: 'Add a Blaze grill' }));

  await transcribeAudio();

  expect(mock.requests).toMatchObject([
    {
      path: '/audio/transcriptions',
      body: { model: 'test-speech-model', prompt: 'Blaze, Coyote' },
      files: [{ originalname: 'speech.m4a', mimetype: 'audio/mp4' }],
    },
  ]);
});

test('the speech model rejects a response without text with malformedOutput', async () => {
  mock.setResponders(respondWithJson({}));

  await expect(transcribeAudio()).rejects.toMatchObject({ reason: 'malformedOutput' });
});

describe('the image model', () => {
  const resultContent = Buffer.from('result');

  beforeEach(() => mock.setResponders(respondWithJson({ data: [{ b64_json: resultContent.toString('base64') }] })));

  test('resolves to the decoded image', async () => {
    await expect(editImage()).resolves.toEqual(resultContent);
  });

  test('uploads the image with its type', async () => {
    await editImage();

    expect(mock.requests).toMatchObject([
      {
        path: '/images/edits',
        body: { model: 'test-image-model', output_format: 'jpeg' },
        files: [{ originalname: 'yard.png', mimetype: 'image/png' }],
      },
    ]);
  });

  test.each([
    [80, 60, '1536x1024'],
    [60, 80, '1024x1536'],
    [66, 60, '1024x1024'],
  ])('given a %i by %i image, requests %s', async (width, height, expectedSize) => {
    await editImage({ width, height });

    expect(mock.requests[0].body.size).toBe(expectedSize);
  });

  test('rejects a response without an image with malformedOutput', async () => {
    mock.setResponders(respondWithJson({ data: [] }));

    await expect(editImage()).rejects.toMatchObject({ reason: 'malformedOutput' });
  });
});
