import { createApp } from './app';
import { parseConfig } from './config';
import { createServerContext } from './context';
import { createIntegrations } from './integrations/createIntegrations';
import { runUntilTerminated, startServer } from './lifecycle';
import { createLogger } from './logger';
import { productionConfigSchema } from './productionConfig';

await runUntilTerminated(() => {
  const config = parseConfig(productionConfigSchema, process.env);
  const context = createServerContext({ config, integrations: createIntegrations(config, createLogger(config)) });
  return startServer(context, createApp(context));
});
