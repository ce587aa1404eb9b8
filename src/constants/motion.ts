export const DURATIONS_MS = { short: 140, medium: 220, long: 320 } as const;

export const SKELETON_PULSE_MS = 900;

export const TOAST_DURATION_MS = 4000;
export const ACTION_TOAST_DURATION_MS = 8000;

export const HOLD_REPEAT = { delayMs: 350, firstIntervalMs: 180, minIntervalMs: 40, intervalFactor: 0.88 } as const;
