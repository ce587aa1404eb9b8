import { secondsInHour } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Router } from 'express';
import { generateKeyPairSync } from 'node:crypto';
import { parseConfig } from '../../src/config';
import { createGooglePlay, googlePlayConfigSchema } from '../../src/integrations/stores/googlePlay';
import type { SubscriptionStore } from '../../src/integrations/stores/types';
import { generateGoogleEnvironment, startGoogleMock } from './googleMock';
import { signJwt } from './jwt';
import { APPLICATION_ID, GOOGLE_PLAY_ENVIRONMENT } from './storeEnvironments';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const KEY_ID = 'test-key';

/** A `SubscriptionPurchaseV2` resource. While it has a `failureStatus`, the API answers with that instead. */
export type PlayPurchase = Record<string, unknown> & { failureStatus?: number };

export type GooglePlayMock = {
  /** The real adapter, which calls this mock. */
  googlePlay: SubscriptionStore;
  purchasesByToken: Map<string, PlayPurchase>;
  /** Returns the ID token of a Pub/Sub push. */
  signPushToken: (claimOverrides?: object) => string;
  stop: () => Promise<void>;
};

function createPublisherRouter(purchasesByToken: Map<string, PlayPurchase>): Router {
  const router = Router();
  router.param('token', (_request, response, next, token) => {
    const { failureStatus } = purchasesByToken.get(token) ?? { failureStatus: 400 };
    return failureStatus ? response.status(failureStatus).json({ error: { code: failureStatus } }) : next();
  });
  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    response.json(purchasesByToken.get(request.params.token));
  });
  router.post<{ token: string }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request, response) => {
      const { token } = request.params;
      purchasesByToken.set(token, {
        ...purchasesByToken.get(token),
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      });
      response.sendStatus(204);
    },
  );
  return router;
}

export async function startGooglePlayMock(): Promise<GooglePlayMock> {
  const purchasesByToken = new Map<string, PlayPurchase>();
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const router = createPublisherRouter(purchasesByToken).get('/oauth2/v1/certs', (_request, response) => {
    response.json({ [KEY_ID]: publicKey.export({ type: 'spki', format: 'pem' }) });
  });
  const { fetchImplementation, stop } = await startGoogleMock(router);
  const config = parseConfig(googlePlayConfigSchema, { ...generateGoogleEnvironment(), ...GOOGLE_PLAY_ENVIRONMENT });

  function signPushToken(claimOverrides?: object): string {
    const issuedAt = getUnixTime(new Date());
    const claims = {
      iss: 'https://accounts.google.com',
      aud: config.GOOGLE_PLAY_PUSH_AUDIENCE,
      email: config.GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL,
      email_verified: true,
      iat: issuedAt,
      exp: issuedAt + secondsInHour,
    };
    return signJwt({ alg: 'RS256', kid: KEY_ID }, { ...claims, ...claimOverrides }, privateKey);
  }

  return { googlePlay: createGooglePlay(config, fetchImplementation), purchasesByToken, signPushToken, stop };
}
