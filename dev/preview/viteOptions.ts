import type { ProxyOptions } from 'vite';

/** Relative to the repository root, which is the working directory of every npm script. */
export const PREVIEW_CONFIG_FILE = 'dev/preview/vite.config.mts';

const SERVER_PATH_PATTERN = '^/(v1|dev|health|office|legal|account|static)(/|$)';

/** Serves the API and the server's pages from the preview's origin, which then also appears in signed URLs. */
export function createServerProxy(serverUrl: string): Record<string, ProxyOptions> {
  return { [SERVER_PATH_PATTERN]: { target: serverUrl, changeOrigin: false } };
}
