import type { ServerContext } from '../../../server/src/context';
import { users } from '../../../server/src/users/schema';
import { seedAccounts } from './seedAccounts';
import { seedDesigns } from './seedDesigns';
import { seedOrders } from './seedOrders';

/** Creates the test logins and their data through the API, so that the seed obeys every rule of the server. */
export async function seedEmptyDatabase(context: ServerContext, baseUrl: string): Promise<void> {
  if ((await context.database.$count(users)) > 0) {
    return;
  }
  const accounts = await seedAccounts(baseUrl);
  await seedDesigns(accounts);
  await seedOrders(context, accounts.proPlus);
}
