import { signUpUser, type ApiUser, type SignUpOptions } from './users';

/** Creates a Pro+ account that has consented to the AI features. */
export async function signUpAiUser(baseUrl: string, options?: SignUpOptions): Promise<ApiUser> {
  const user = await signUpUser(baseUrl, { ...options, plan: 'proPlus' });
  await setAiConsent(user, true);
  return user;
}

export async function setAiConsent(user: ApiUser, hasAiConsent: boolean): Promise<void> {
  await user.requestJson('PATCH', '/v1/me', { hasAiConsent });
}
