import { originSchema, serverConfigSchema } from './config';
import { integrationsConfigSchema } from './integrations/createIntegrations';

export const productionConfigSchema = serverConfigSchema.extend({
  PUBLIC_ORIGIN: originSchema,
  ...integrationsConfigSchema.shape,
});
