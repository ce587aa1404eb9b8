import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { ServerConfig } from './config';

const EMAIL_ADDRESS_PATTERN = /[\w.'+-]{1,64}@[\w-]+(\.[\w-]+)+/g;

export function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[email]');
}

// An allowlist, because libraries attach query parameters, request headers and recipients to their errors.
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause) };
  }
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: redactEmailAddresses(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ err: error }, message)`: only the `err` key is stripped of personal data. */
export function createLogger(config: ServerConfig, destination?: DestinationStream): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}
