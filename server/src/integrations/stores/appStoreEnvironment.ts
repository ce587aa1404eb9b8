import { AppStoreServerAPIClient, Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { z } from 'zod';
import { httpUrlSchema, privateKeySchema } from '../../config';

const APP_STORE_TIMEOUT_MS = 10_000;

export const appStoreConfigSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  APP_STORE_ROOT_CERTIFICATES: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(z.base64().transform(certificate => Buffer.from(certificate, 'base64')))),
  APP_STORE_API_URL: httpUrlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: httpUrlSchema.default('https://api.storekit-sandbox.apple.com'),
});

export type AppStoreConfig = z.infer<typeof appStoreConfigSchema>;
export type AppStoreEnvironment = { client: AppStoreServerAPIClient; verifier: SignedDataVerifier };

type EnvironmentOptions = { isSandbox: boolean; shouldCheckRevocation: boolean };
type FetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

/** The library's other environments, Xcode and LocalTesting, skip signature checks, so nothing can select them. */
export function createAppStoreEnvironment(
  config: AppStoreConfig,
  { isSandbox, shouldCheckRevocation }: EnvironmentOptions,
): AppStoreEnvironment {
  const environment = isSandbox ? Environment.SANDBOX : Environment.PRODUCTION;
  const apiUrl = isSandbox ? config.APP_STORE_SANDBOX_API_URL : config.APP_STORE_API_URL;

  // The library has no option for a timeout or a base URL.
  class ConfiguredClient extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      ...[path, query, method, body, headers]: Parameters<FetchRequest>
    ): ReturnType<FetchRequest> {
      const signal = AbortSignal.timeout(APP_STORE_TIMEOUT_MS);
      const request = { method, headers, signal, body: body && Buffer.from(body) };
      const response: unknown = await fetch(new URL(`${path}?${query}`, apiUrl), request);
      // The library declares node-fetch's Response, but reads only `ok`, `status` and `json`.
      return response as Awaited<ReturnType<FetchRequest>>;
    }
  }

  const bundleId = config.APP_STORE_BUNDLE_ID;
  return {
    client: new ConfiguredClient(
      config.APP_STORE_PRIVATE_KEY,
      config.APP_STORE_KEY_ID,
      config.APP_STORE_ISSUER_ID,
      bundleId,
      environment,
    ),
    verifier: new SignedDataVerifier(
      config.APP_STORE_ROOT_CERTIFICATES,
      shouldCheckRevocation,
      environment,
      bundleId,
      config.APP_STORE_APP_ID,
    ),
  };
}
