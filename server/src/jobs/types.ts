import type { z } from 'zod';
import type { ServerContext } from '../context';

/** Background work that `enqueueJob` starts. A failed run is retried with backoff, so `run` must be repeatable. */
export type Job<Payload> = {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Defaults to 25, which spans about three days. */
  maxAttempts?: number;
  /** The time from enqueuing to the first attempt. Defaults to 0. */
  delaySeconds?: number;
  run(context: ServerContext, payload: Payload): Promise<void>;
};

/** Recurring work. One of the server's processes runs each occurrence. */
export type ScheduledJob = {
  name: string;
  /** A five-field cron pattern, in UTC. */
  cronPattern: string;
  run(context: ServerContext): Promise<void>;
};
