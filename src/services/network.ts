import type { LocalFile } from './files';

export type UploadRequest = {
  method: 'POST' | 'PUT';
  url: string;
  headers: Record<string, string>;
  /** Text parts of the multipart body, by field name. */
  fields: Record<string, string>;
  /** File parts of the multipart body, by field name. */
  files: Record<string, LocalFile>;
  signal: AbortSignal;
  onProgress: (sentFraction: number) => void;
};

export type UploadResponse = { status: number; bodyText: string };

export type Network = {
  fetch: typeof fetch;
  /** Resolves for every HTTP status, and rejects on a transport failure or when `signal` aborts. */
  upload: (request: UploadRequest) => Promise<UploadResponse>;
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
};
