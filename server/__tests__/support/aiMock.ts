import express, { type Response } from 'express';
import multer from 'multer';
import { randomUUID } from 'node:crypto';
import type { AiConfig } from '../../src/integrations/ai/openAiClient';
import { startMockServer } from './mockServer';

type ReceivedRequest = { path: string; body: Record<string, unknown>; files: unknown };

export type Responder = (response: Response) => void;

export type AiMock = {
  config: AiConfig;
  /** The requests received since `setResponders`. */
  requests: ReceivedRequest[];
  /** Each request is answered by the next responder. */
  setResponders: (...responders: Responder[]) => void;
  stop: () => Promise<void>;
};

export function buildAiConfig(baseUrl: string): AiConfig {
  return {
    AI_BASE_URL: baseUrl,
    AI_API_KEY: randomUUID(),
    AI_LANGUAGE_MODEL: 'test-language-model',
    AI_SPEECH_MODEL: 'test-speech-model',
    AI_IMAGE_MODEL: 'test-image-model',
  };
}

export async function startAiMock(): Promise<AiMock> {
  const requests: ReceivedRequest[] = [];
  let pendingResponders: Responder[] = [];
  const app = express().use(express.json(), multer().any(), ({ path, body, files }, response) => {
    requests.push({ path, body, files });
    const respond = pendingResponders.shift() ?? respondWithError(500);
    respond(response);
  });
  const { baseUrl, stop } = await startMockServer(app);

  function setResponders(...responders: Responder[]): void {
    requests.length = 0;
    pendingResponders = responders;
  }

  return { config: buildAiConfig(baseUrl), requests, setResponders, stop };
}

export function respondWithJson(body: object): Responder {
  return response => response.json(body);
}

export function respondWithError(status: number): Responder {
  return response => response.status(status).json({ error: { message: `Mock error with status ${status}` } });
}

function respondWithMessage(part: object, status: string): Responder {
  return respondWithJson({
    object: 'response',
    status,
    output: [{ type: 'message', role: 'assistant', content: [part] }],
  });
}

export function respondWithText(text: string, status = 'completed'): Responder {
  return respondWithMessage({ type: 'output_text', text, annotations: [] }, status);
}

export function respondWithOutput(output: object): Responder {
  return respondWithText(JSON.stringify(output));
}

export function respondWithRefusal(): Responder {
  return respondWithMessage({ type: 'refusal', refusal: 'I cannot help with that.' }, 'completed');
}

/** Sends the headers, and never finishes the body. */
export function respondWithStalledBody(): Responder {
  return response => response.type('json').write('{');
}
