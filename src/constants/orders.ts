/** Polling covers a user who has notifications turned off, and changes that send none. */
export const ORDER_POLL_INTERVAL_MS = 5_000;
export const ORDER_LIST_POLL_INTERVAL_MS = 30_000;

export const PAYMENT_POLL_INTERVAL_MS = 1_000;
/** How long after checkout an order shows as processing without the server's confirmation. */
export const PAYMENT_CONFIRMATION_TIMEOUT_MS = 60_000;
