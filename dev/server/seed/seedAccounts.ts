import { signUpTeammate, signUpUser, type ApiUser } from '../../apiClient';
import { TEST_LOGINS } from './testLogins';

export type SeedAccounts = Record<'free' | 'pro' | 'proPlus' | 'teammate', ApiUser>;

export async function seedAccounts(baseUrl: string): Promise<SeedAccounts> {
  const [free, pro, proPlus] = await Promise.all([
    signUpUser(baseUrl, { email: TEST_LOGINS.free.email, displayName: 'Free tester', accountType: 'homeowner' }),
    signUpUser(baseUrl, { email: TEST_LOGINS.pro.email, displayName: 'Pro tester', plan: 'pro' }),
    signUpUser(baseUrl, { email: TEST_LOGINS.proPlus.email, displayName: 'Pro+ tester', plan: 'proPlus' }),
  ]);
  const teammate = await signUpTeammate(proPlus, { email: TEST_LOGINS.teammate.email, displayName: 'Team tester' });
  return { free, pro, proPlus, teammate };
}
