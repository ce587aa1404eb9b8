export const REQUEST_TIMEOUT_MS = 15_000;
export const ASK_TIMEOUT_MS = 60_000;
/** An upload times out after this long without progress, however long it takes in total. */
export const UPLOAD_IDLE_TIMEOUT_MS = 30_000;
/** For a request whose failure does not stop the action that the user is waiting for. */
export const OPTIONAL_REQUEST_TIMEOUT_MS = 3_000;
export const HEALTH_CHECK_INTERVAL_MS = 5_000;
export const RENDER_POLL_INTERVAL_MS = 2_000;
export const SEARCH_DEBOUNCE_MS = 250;
export const MAX_RECORDING_DURATION_MS = 60_000;
export const RESEND_CODE_DELAY_SECONDS = 30;
