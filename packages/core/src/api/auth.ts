import { z } from 'zod';
import { emailSchema } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Names the team of a request. Without it the server uses the user's `teamId`. */
export const TEAM_ID_HEADER = 'X-Team-Id';

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`);

export const createSignInCodeRequestSchema = z.object({ email: emailSchema });
export const createSessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const refreshSessionRequestSchema = z.object({ refreshToken: z.string().min(1) });

export type CreateSignInCodeRequest = z.infer<typeof createSignInCodeRequestSchema>;
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export type SessionTokens = { accessToken: string; refreshToken: string };
