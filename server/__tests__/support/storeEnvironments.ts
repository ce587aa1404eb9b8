import { generateKeyPairSync, randomUUID } from 'node:crypto';

export const APPLICATION_ID = 'com.patiowright';
export const APPLE_APP_ID = 1234;

export const GOOGLE_PLAY_ENVIRONMENT = {
  GOOGLE_PLAY_PACKAGE_NAME: APPLICATION_ID,
  GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL: 'play-push@example.com',
  GOOGLE_PLAY_PUSH_AUDIENCE: 'patiowright-play-notifications',
};

/** The App Store's variables, with a newly generated API key. */
export function generateAppStoreEnvironment(rootCertificate: string, apiUrl: string): Record<string, string> {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    APP_STORE_BUNDLE_ID: APPLICATION_ID,
    APP_STORE_APP_ID: String(APPLE_APP_ID),
    APP_STORE_ISSUER_ID: randomUUID(),
    APP_STORE_KEY_ID: 'TESTKEY',
    APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    APP_STORE_ROOT_CERTIFICATES: rootCertificate,
    APP_STORE_API_URL: apiUrl,
    APP_STORE_SANDBOX_API_URL: apiUrl,
  };
}
