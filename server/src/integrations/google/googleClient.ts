import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { privateKeySchema } from '../../config';

const GOOGLE_TIMEOUT_MS = 10_000;

export const googleConfigSchema = z.object({
  GOOGLE_SERVICE_ACCOUNT_EMAIL: z.email(),
  GOOGLE_SERVICE_ACCOUNT_KEY: privateKeySchema,
});

/** A client that calls Google APIs as the service account. The token URL is fixed, so a mock replaces `fetch`. */
export function createGoogleClient(
  config: z.infer<typeof googleConfigSchema>,
  scope: string,
  fetchImplementation: typeof fetch,
): JWT {
  return new JWT({
    email: config.GOOGLE_SERVICE_ACCOUNT_EMAIL,
    key: config.GOOGLE_SERVICE_ACCOUNT_KEY,
    scopes: [scope],
    transporterOptions: { timeout: GOOGLE_TIMEOUT_MS, fetchImplementation },
  });
}
