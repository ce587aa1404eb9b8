import { z } from 'zod';
import type { SecretStorage } from '../../services/storage';

const sessionSchema = z.object({
  userId: z.string(),
  teamId: z.string(),
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string() }),
});

export type Session = z.infer<typeof sessionSchema>;

/** The user and team that own a store, its requests and its data on the device. */
export type AccountScope = Pick<Session, 'userId' | 'teamId'>;

export async function readSession(secretStorage: SecretStorage): Promise<Session | null> {
  const secret = await secretStorage.readSecret();
  return secret === null ? null : sessionSchema.parse(JSON.parse(secret));
}

export async function writeSession(secretStorage: SecretStorage, session: Session | null): Promise<void> {
  await (session ? secretStorage.writeSecret(JSON.stringify(session)) : secretStorage.deleteSecret());
}
