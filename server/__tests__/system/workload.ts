import type { Design, SaveVersionResponse } from '@patiowright/core';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import {
  buildVersionRequest,
  createDesign,
  createQuote,
  createSessionClient,
  startCheckout,
  submitOrder,
  type ApiUser,
  type HttpMethod,
} from '../../../dev/apiClient';
import { completeSession, type StripeMock } from '../support/stripeMock';

const SAVES_PER_DESIGN = 5;
const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 600;
const MIN_CLIENT_ERROR_STATUS = 400;
const MIN_SERVER_ERROR_STATUS = 500;

/** The writes that a server confirmed. */
export type Acknowledgments = {
  saves: { designId: string; version: number; idempotencyKey: string }[];
  orders: { id: string; number: number }[];
  payments: { orderId: string; sessionId: string }[];
};

type Workload = {
  acknowledgments: Acknowledgments;
  /** Resolves when each user has finished the order in progress. */
  stop: () => Promise<void>;
};

type WorkloadOptions = { baseUrls: string[]; users: ApiUser[]; stripe: StripeMock };

/** Repeats a request on alternating servers until one answers it, as a phone behind a load balancer would. */
async function sendUntilAnswered<Response extends { status: number }>(
  baseUrls: string[],
  sendRequest: (baseUrl: string) => Promise<Response>,
): Promise<Response> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const response = await sendRequest(baseUrls[attemptIndex % baseUrls.length]).catch(() => null);
    if (response && response.status < MIN_CLIENT_ERROR_STATUS) {
      return response;
    }
    if (response && response.status < MIN_SERVER_ERROR_STATUS) {
      throw new Error(`Request was rejected: ${JSON.stringify(response)}`);
    }
    await delay(RETRY_DELAY_MS);
  }
  throw new Error(`No server answered in ${MAX_ATTEMPT_COUNT} attempts`);
}

function createRetryingUser(user: ApiUser, baseUrls: string[]): ApiUser {
  async function requestJson<Body>(method: HttpMethod, path: string, body?: unknown): Promise<Body> {
    const response = await sendUntilAnswered(baseUrls, baseUrl =>
      createSessionClient(baseUrl, user.tokens).request<Body>(method, path, body),
    );
    return response.body;
  }
  return { ...user, requestJson };
}

/** Each user repeatedly creates a design, saves it, orders it and pays the deposit. */
export function startWorkload({ baseUrls, users, stripe }: WorkloadOptions): Workload {
  const acknowledgments: Acknowledgments = { saves: [], orders: [], payments: [] };
  let isStopping = false;

  async function saveVersions(user: ApiUser, design: Design): Promise<void> {
    for (let baseVersion = 1; baseVersion <= SAVES_PER_DESIGN; baseVersion++) {
      const body = buildVersionRequest(design, { baseVersion });
      const { version } = await user.requestJson<SaveVersionResponse>(
        'POST',
        `/v1/designs/${design.id}/versions`,
        body,
      );
      acknowledgments.saves.push({ designId: design.id, version, idempotencyKey: body.idempotencyKey });
    }
  }

  async function payDeposit(user: ApiUser, orderId: string): Promise<void> {
    const { checkoutUrl } = await startCheckout(user, orderId);
    const [session] = stripe.listSessions(orderId).filter(({ url }) => url === checkoutUrl);
    completeSession(session);
    const event = { id: randomUUID(), type: 'checkout.session.completed', object: { id: session.id } };
    await sendUntilAnswered(baseUrls, async baseUrl => ({ status: await stripe.sendEvent(baseUrl, event) }));
    acknowledgments.payments.push({ orderId, sessionId: session.id });
  }

  async function placeOrders(user: ApiUser): Promise<void> {
    while (!isStopping) {
      const design = await createDesign(user);
      await saveVersions(user, design);
      const quote = await createQuote(user, design.id);
      const { id, number } = await submitOrder(user, quote.id);
      acknowledgments.orders.push({ id, number });
      await payDeposit(user, id);
    }
  }

  const completion = Promise.all(
    users.map((user, index) => placeOrders(createRetryingUser(user, index % 2 ? baseUrls : baseUrls.toReversed()))),
  );

  async function stop(): Promise<void> {
    isStopping = true;
    await completion;
  }

  return { acknowledgments, stop };
}
