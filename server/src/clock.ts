/** The source of every stored timestamp and expiry check. */
export type Clock = { getCurrentTime: () => Date };

export const SYSTEM_CLOCK: Clock = { getCurrentTime: () => new Date() };
