import type { z } from 'zod';

/** `invalidInput` includes content that the provider's moderation rejects, so sending it again cannot succeed. */
export type ModelErrorReason =
  'refusal' | 'truncation' | 'malformedOutput' | 'invalidInput' | 'rateLimit' | 'timeout' | 'unavailable';

/** The only error with which a model rejects. */
export class ModelError extends Error {
  readonly reason: ModelErrorReason;

  constructor(reason: ModelErrorReason, options?: ErrorOptions) {
    super(`Model request failed: reason=${reason}`, options);
    this.reason = reason;
  }
}

export type ModelMessage = { role: 'user' | 'assistant' | 'developer'; content: string };

/** The provider reads the format from the extension of `name`. */
export type ModelFile = { content: Buffer; name: string; mimeType: string };

export type ObjectRequest<Output> = {
  instructions: string;
  messages: ModelMessage[];
  /** An object schema without optional fields, records or transforms, which structured output cannot express. */
  schema: z.ZodType<Output>;
  timeoutMs: number;
};

export type LanguageModel = {
  generateObject: <Output>(request: ObjectRequest<Output>) => Promise<Output>;
};

/** `vocabulary` lists words that the model would otherwise misspell. */
export type TranscriptionRequest = { audio: ModelFile; vocabulary: string[]; timeoutMs: number };

export type SpeechModel = {
  transcribeAudio: (request: TranscriptionRequest) => Promise<string>;
};

export type ImageEditRequest = { image: ModelFile; prompt: string; timeoutMs: number };

export type ImageModel = {
  /** Resolves to a JPEG of 3:2, 1:1 or 2:3, whichever is nearest to the aspect ratio of `image`. */
  editImage: (request: ImageEditRequest) => Promise<Buffer>;
};
