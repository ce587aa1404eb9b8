import { quoteDefaultsSchema, quoteSettingsPatchSchema, quoteSettingsSchema } from '@patiowright/core';
import type { Router } from 'express';
import { getAdminCaller, getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { designParamsSchema } from '../designs/params';
import { saveQuoteDefaults } from './quoteDefaults';
import { getQuoteSettings, patchQuoteSettings, replaceQuoteSettings } from './quoteSettings';

export function registerQuoteSettingsRoutes(router: Router, context: ServerContext): void {
  router.get('/designs/:designId/quote-settings', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    response.json(await getQuoteSettings(context, getCaller(request), designId));
  });

  router.put('/designs/:designId/quote-settings', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    const settings = quoteSettingsSchema.parse(request.body);
    response.json(await replaceQuoteSettings(context, getCaller(request), { designId, settings }));
  });

  router.patch('/designs/:designId/quote-settings', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    const patch = quoteSettingsPatchSchema.parse(request.body);
    response.json(await patchQuoteSettings(context, getCaller(request), { designId, patch }));
  });

  router.put('/team/quote-defaults', async (request, response) => {
    const caller = getAdminCaller(request);
    response.json(await saveQuoteDefaults(context, caller, quoteDefaultsSchema.parse(request.body)));
  });
}
