import { addYears } from 'date-fns/addYears';
import { createSessionClient, createUniqueEmail, loadApiUser, type ApiUser } from '../../../dev/apiClient';
import { loadDevConfig } from '../../../dev/server/environment';
import { createFakeIntegrations } from '../../../dev/server/fakes/createFakeIntegrations';
import { createSession } from '../../src/auth/sessions';
import { createServerContext, type ServerContext } from '../../src/context';
import { subscriptions } from '../../src/subscriptions/schema';
import { findOrCreateUser } from '../../src/users/users';

/** A context for reading and writing the database of a server in another process. The caller ends its `pool`. */
export function createDatabaseContext(databaseUrl: string): ServerContext {
  const config = loadDevConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' });
  return createServerContext({ config, integrations: createFakeIntegrations() });
}

/** Creates a signed-in Pro+ contractor for a production server, which has no fake store to buy the plan from. */
export async function insertEntitledUser(context: ServerContext, baseUrl: string): Promise<ApiUser> {
  const { id: userId } = await findOrCreateUser(context, createUniqueEmail());
  const tokens = await createSession(context, userId);
  const profile = { displayName: 'Test user', accountType: 'contractor', hasAiConsent: true };
  await createSessionClient(baseUrl, tokens).requestJson('PATCH', '/v1/me', profile);
  const user = await loadApiUser(baseUrl, tokens);
  await context.database.insert(subscriptions).values({
    teamId: user.team.id,
    store: 'appStore',
    purchaseId: userId,
    plan: 'proPlus',
    expiresAt: addYears(context.clock.getCurrentTime(), 1),
    isRenewing: true,
  });
  return user;
}
