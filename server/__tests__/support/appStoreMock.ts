import {
  AutoRenewStatus,
  Environment,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import express, { type Express } from 'express';
import { pino } from 'pino';
import { parseConfig } from '../../src/config';
import { createAppStore } from '../../src/integrations/stores/appStore';
import { appStoreConfigSchema } from '../../src/integrations/stores/appStoreEnvironment';
import type { SubscriptionStore } from '../../src/integrations/stores/types';
import { createAppleSigner, type AppleSigner } from './appleSigner';
import { startMockServer } from './mockServer';
import { generateAppStoreEnvironment } from './storeEnvironments';

export type AppleSubscription = {
  transaction: JWSTransactionDecodedPayload;
  status?: Status;
  renewal?: JWSRenewalInfoDecodedPayload;
};

export type AppStoreMock = {
  /** The real adapter, which calls this mock. */
  appStore: SubscriptionStore;
  /** What the adapter has logged. */
  logLines: string[];
  signer: AppleSigner;
  /** What the API reports. It fails with a 500 for any other subscription. */
  subscriptions: Set<AppleSubscription>;
  stop: () => Promise<unknown>;
};

export async function startAppStoreMock(): Promise<AppStoreMock> {
  const signer = await createAppleSigner();
  const subscriptions = new Set<AppleSubscription>();

  function buildStatusItem({ transaction, status = Status.ACTIVE, renewal }: AppleSubscription): object {
    const { originalTransactionId, environment } = transaction;
    return {
      status,
      originalTransactionId,
      signedTransactionInfo: signer.signPayload(transaction),
      signedRenewalInfo: signer.signPayload({ environment, autoRenewStatus: AutoRenewStatus.ON, ...renewal }),
    };
  }

  function createApi(environment: Environment): Express {
    return express().get('/inApps/v1/subscriptions/:id', (request, response) => {
      const lastTransactions = [...subscriptions]
        .filter(({ transaction }) => transaction.environment === environment)
        .filter(({ transaction }) => transaction.originalTransactionId === request.params.id)
        .map(buildStatusItem);
      response.status(lastTransactions.length > 0 ? 200 : 500).json({ data: [{ lastTransactions }] });
    });
  }

  const production = await startMockServer(createApi(Environment.PRODUCTION));
  const sandbox = await startMockServer(createApi(Environment.SANDBOX));
  const config = parseConfig(appStoreConfigSchema, {
    ...generateAppStoreEnvironment(signer.rootCertificate, production.baseUrl),
    APP_STORE_SANDBOX_API_URL: sandbox.baseUrl,
  });
  const logLines: string[] = [];
  const logger = pino({}, { write: line => logLines.push(line) });
  return {
    appStore: createAppStore(config, { shouldCheckRevocation: false, logger }),
    logLines,
    signer,
    subscriptions,
    stop: () => Promise.all([production.stop(), sandbox.stop()]),
  };
}
