export const DRAFT_WRITE_INTERVAL_MS = 10_000;
export const MAX_UNDO_STEP_COUNT = 100;

/** The delay before a queued save is resent doubles with each failure, between these bounds. */
export const MIN_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 30_000;

export const LOCK_RENEWAL_INTERVAL_MS = 60_000;
/** How often a read-only Designer requests the lock that a teammate holds. */
export const LOCK_POLLING_INTERVAL_MS = 10_000;

/** How many of the most recently updated designs open after a cold start without a connection. */
export const OFFLINE_DESIGN_COUNT = 60;
