import { createApp } from './app';
import { parseConfig, serverConfigSchema } from './config';
import { createServerContext } from './context';
import { createIntegrations, integrationsConfigSchema } from './integrations/createIntegrations';
import { runUntilTerminated, startServer } from './lifecycle';

await runUntilTerminated(() => {
  const config = parseConfig(serverConfigSchema.extend(integrationsConfigSchema.shape), process.env);
  const context = createServerContext({ config, integrations: createIntegrations(config) });
  return startServer(context, createApp(context));
});
