import express, { type Router } from 'express';
import { generateKeyPairSync } from 'node:crypto';
import { startMockServer } from './mockServer';

export const GOOGLE_ACCESS_TOKEN = 'mock-access-token';

export type GoogleMock = {
  /** Sends every request to the mock, whatever its origin. */
  fetchImplementation: typeof fetch;
  stop: () => Promise<void>;
};

/** The variables of a service account with a newly generated key. */
export function generateGoogleEnvironment(): Record<string, string> {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    GOOGLE_SERVICE_ACCOUNT_EMAIL: 'server@example.com',
    GOOGLE_SERVICE_ACCOUNT_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

/** Serves Google's token endpoint and `apiRouter`, whose JSON bodies arrive parsed. */
export async function startGoogleMock(apiRouter: Router): Promise<GoogleMock> {
  const app = express();
  app.post('/token', (_request, response) => {
    response.json({ access_token: GOOGLE_ACCESS_TOKEN, expires_in: 3600 });
  });
  app.use(express.json(), apiRouter);
  const { baseUrl, stop } = await startMockServer(app);

  const fetchImplementation: typeof fetch = (url, init) => {
    const { pathname, search } = new URL(url instanceof Request ? url.url : url);
    return fetch(`${baseUrl}${pathname}${search}`, init);
  };
  return { fetchImplementation, stop };
}
