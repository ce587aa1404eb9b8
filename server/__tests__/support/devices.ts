import { randomUUID } from 'node:crypto';
import type { ApiUser } from '../../../dev/apiClient';

/** Registers a device for the user's session, and returns its token. */
export async function registerDevice(user: ApiUser, token: string = randomUUID()): Promise<string> {
  await user.requestJson('PUT', '/v1/me/device-token', { token });
  return token;
}
