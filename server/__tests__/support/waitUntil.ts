import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 150_000;

export async function waitUntil(description: string, isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
