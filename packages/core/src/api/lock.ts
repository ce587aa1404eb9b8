export const DESIGN_LOCK_TIMEOUT_MINUTES = 15;

/** The edit lock, which the caller holds until `expiresAt` unless it is renewed or released. */
export type DesignLock = { currentVersion: number; expiresAt: string };
