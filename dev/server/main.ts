import { parseArgs } from 'node:util';
import createPrettyStream from 'pino-pretty';
import { createServerContext } from '../../server/src/context';
import { runUntilTerminated, startServer } from '../../server/src/lifecycle';
import { payments } from '../../server/src/payments/schema';
import { createDevApp } from './createDevApp';
import { createDatabaseIfMissing } from './databases';
import { loadDevConfig } from './environment';
import { createFakeIntegrations } from './fakes/createFakeIntegrations';
import { seedEmptyDatabase } from './seed/seedEmptyDatabase';

const { values: flags } = parseArgs({ options: { 'skip-seed': { type: 'boolean' } } });

// A forked server must not outlive a parent process that crashed.
process.once('disconnect', () => process.kill(process.pid));

await runUntilTerminated(async () => {
  const config = loadDevConfig();
  await createDatabaseIfMissing(config.DATABASE_URL);
  const fakes = createFakeIntegrations();
  const logDestination = createPrettyStream({ ignore: 'pid,hostname', sync: true });
  const context = createServerContext({ config, integrations: fakes, logDestination });
  const server = await startServer(context, createDevApp(context, fakes));
  fakes.paymentProvider.restoreSessions(await context.database.select().from(payments));

  const baseUrl = `http://${config.HOST === '0.0.0.0' ? '127.0.0.1' : config.HOST}:${server.port}`;
  if (!flags['skip-seed']) {
    await seedEmptyDatabase(context, baseUrl);
  }
  if (process.send) {
    process.send({ baseUrl });
  } else {
    console.log(`API    ${baseUrl}\nInbox  ${baseUrl}/dev/inbox`);
  }
  return server;
});
