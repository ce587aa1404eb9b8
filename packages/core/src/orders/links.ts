import { z } from 'zod';

const APP_URL_PREFIX = 'patiowright://';
const DEEP_LINK_PATTERN = new RegExp(`^${APP_URL_PREFIX}teams/([^/]+)/orders/([^/?#]+)`);

/** The Android channel that the app creates and the server's messages name. */
export const ORDER_NOTIFICATION_CHANNEL_ID = 'orders';

/** The server's page that opens the app at the path that follows. */
export const LINK_PAGE_PATH = '/v1/links';

/** A link names the team, because the order can belong to another of the user's teams. */
export const orderLinkSchema = z.object({ teamId: z.uuid(), orderId: z.uuid() });

const CHECKOUT_OUTCOMES = ['completed', 'cancelled'] as const;

export type OrderLink = z.infer<typeof orderLinkSchema>;
export type CheckoutOutcome = (typeof CHECKOUT_OUTCOMES)[number];

function buildOrderPath({ teamId, orderId }: OrderLink): string {
  return `teams/${teamId}/orders/${orderId}`;
}

export function buildOrderDeepLink(link: OrderLink): string {
  return `${APP_URL_PREFIX}${buildOrderPath(link)}`;
}

export function parseOrderDeepLink(url: string): OrderLink | undefined {
  const [, teamId, orderId] = url.match(DEEP_LINK_PATTERN) ?? [];
  return orderLinkSchema.safeParse({ teamId, orderId }).data;
}

/** A web URL for the order, because mail clients and the payment provider do not accept the app's own scheme. */
export function buildOrderPageUrl(origin: string, link: OrderLink): string {
  return `${origin}${LINK_PAGE_PATH}/${buildOrderPath(link)}`;
}

export function buildCheckoutReturnUrl(origin: string, link: OrderLink, outcome: CheckoutOutcome): string {
  return `${buildOrderPageUrl(origin, link)}?checkout=${outcome}`;
}

/** Returns undefined for a page within checkout. `completed` does not prove a payment. */
export function getCheckoutOutcome(url: string): CheckoutOutcome | undefined {
  return CHECKOUT_OUTCOMES.find(outcome =>
    new RegExp(`^https?://[^/]+${LINK_PAGE_PATH}/[^?]+\\?checkout=${outcome}`).test(url),
  );
}
