import {
  TEAM_ID_HEADER,
  type AccountType,
  type Me,
  type SessionTokens,
  type SubscriptionPlan,
  type TeamRole,
} from '@patiowright/core';
import { submitFakePurchase } from './billing';
import { readSignInCode } from './inbox';
import { createApiClient, type ApiClient } from './request';
import { acceptInvitation, sendInvitation } from './teams';

const STATUS_UNAUTHORIZED = 401;

/** A signed-in user whose requests name `team`. `user` and `team` are as they were at sign-in. */
export type ApiUser = ApiClient & Me & { email: string; tokens: SessionTokens };

export type SignUpOptions = {
  email?: string;
  displayName?: string;
  accountType?: AccountType;
  plan?: SubscriptionPlan;
};

export function createUniqueEmail(): string {
  return `user-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** A client that sends the access token, and `X-Team-Id` when `teamId` is given. */
export function createSessionClient(baseUrl: string, tokens: SessionTokens, teamId?: string): ApiClient {
  const teamHeader = teamId ? { [TEAM_ID_HEADER]: teamId } : undefined;
  return createApiClient(baseUrl, { Authorization: `Bearer ${tokens.accessToken}`, ...teamHeader });
}

export async function loadApiUser(baseUrl: string, tokens: SessionTokens): Promise<ApiUser> {
  const me = await createSessionClient(baseUrl, tokens).requestJson<Me>('GET', '/v1/me');
  return { ...createSessionClient(baseUrl, tokens, me.team.id), ...me, email: me.user.email, tokens };
}

/** Signs in through the emailed code. A new address gets an account whose sign-up step is still open. */
export async function signInUser(baseUrl: string, email: string): Promise<ApiUser> {
  const { requestJson } = createApiClient(baseUrl);
  await requestJson('POST', '/v1/auth/codes', { email });
  const code = await readSignInCode(baseUrl, email);
  return loadApiUser(baseUrl, await requestJson<SessionTokens>('POST', '/v1/auth/sessions', { email, code }));
}

/** Changes the plan through the fake App Store. Signs in again if an advanced clock has expired the access token. */
export async function setPlan(user: ApiUser, plan: SubscriptionPlan): Promise<void> {
  const { status } = await user.request('GET', '/v1/me');
  const { tokens } = status === STATUS_UNAUTHORIZED ? await signInUser(user.baseUrl, user.email) : user;
  await submitFakePurchase(createSessionClient(user.baseUrl, tokens, user.team.id), plan);
}

/** Creates an account and completes sign-up. The default is a contractor on Free with a unique address. */
export async function signUpUser(baseUrl: string, options: SignUpOptions = {}): Promise<ApiUser> {
  const { email = createUniqueEmail(), displayName = 'Test user', accountType = 'contractor', plan = 'free' } = options;
  const user = await signInUser(baseUrl, email);
  await user.requestJson('PATCH', '/v1/me', { displayName, accountType });
  if (plan !== 'free') {
    await submitFakePurchase(user, plan);
  }
  return loadApiUser(baseUrl, user.tokens);
}

/** Creates an account that accepts an invitation to the team of `admin`, which becomes its default team. */
export async function signUpTeammate(
  admin: ApiUser,
  { role = 'member', ...options }: SignUpOptions & { role?: TeamRole } = {},
): Promise<ApiUser> {
  const teammate = await signUpUser(admin.baseUrl, { displayName: 'Test teammate', ...options });
  const invitation = await sendInvitation(admin, teammate.email, role);
  await acceptInvitation(teammate, invitation.id);
  return loadApiUser(admin.baseUrl, teammate.tokens);
}
