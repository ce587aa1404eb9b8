import OpenAI, { BadRequestError, RateLimitError, toFile } from 'openai';
import { z, ZodError } from 'zod';
import { httpUrlSchema } from '../../config';
import { ModelError, type ModelErrorReason, type ModelFile } from './types';

/** `AI_BASE_URL` has no default: without one, the SDK would send users' content to its own public host. */
export const aiConfigSchema = z.object({
  AI_BASE_URL: httpUrlSchema,
  AI_API_KEY: z.string(),
  AI_LANGUAGE_MODEL: z.string(),
  AI_SPEECH_MODEL: z.string(),
  AI_IMAGE_MODEL: z.string(),
});

export type AiConfig = z.infer<typeof aiConfigSchema>;

export function createOpenAiClient(config: AiConfig): OpenAI {
  // The SDK retries without an idempotency key, and its wait for Retry-After ignores the abort signal.
  return new OpenAI({ baseURL: config.AI_BASE_URL, apiKey: config.AI_API_KEY, maxRetries: 0 });
}

export function createUploadFile({ content, name, mimeType }: ModelFile): Promise<File> {
  return toFile(content, name, { type: mimeType });
}

function getErrorReason(error: unknown): ModelErrorReason {
  if (error instanceof SyntaxError || error instanceof ZodError) {
    return 'malformedOutput';
  }
  if (error instanceof BadRequestError) {
    return 'invalidInput';
  }
  return error instanceof RateLimitError ? 'rateLimit' : 'unavailable';
}

/** Converts every failure to a `ModelError`. It uses a signal because the SDK's own timeout ends at the headers. */
export async function callModel<Result>(
  timeoutMs: number,
  sendRequest: (options: { signal: AbortSignal }) => Promise<Result>,
): Promise<Result> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await sendRequest({ signal });
  } catch (error) {
    throw new ModelError(signal.aborted ? 'timeout' : getErrorReason(error), { cause: error });
  }
}
