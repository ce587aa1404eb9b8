import { signUpUser, type ApiUser } from './users';

/** Creates a Pro+ account that has consented to the AI features. */
export async function signUpAiUser(baseUrl: string): Promise<ApiUser> {
  const user = await signUpUser(baseUrl, { plan: 'proPlus' });
  await setAiConsent(user, true);
  return user;
}

export async function setAiConsent(user: ApiUser, hasAiConsent: boolean): Promise<void> {
  await user.requestJson('PATCH', '/v1/me', { hasAiConsent });
}
