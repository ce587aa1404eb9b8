import { companyFieldsSchema } from '@patiowright/core';
import type { Router } from 'express';
import { getAdminCaller, getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { receiveImages, type ImageField } from '../media/imageUpload';
import { getCompanyProfile, saveCompanyFields, saveCompanyLogo } from './companyProfiles';

const LOGO_FIELD: ImageField = { name: 'image', maxSidePx: 600, format: 'png' };

export function registerCompanyProfileRoutes(router: Router, context: ServerContext): void {
  router.get('/team/company-profile', async (request, response) => {
    response.json(await getCompanyProfile(context, getCaller(request)));
  });

  router.put('/team/company-profile', async (request, response) => {
    const caller = getAdminCaller(request);
    await saveCompanyFields(context, caller, companyFieldsSchema.parse(request.body));
    response.json(await getCompanyProfile(context, caller));
  });

  router.put('/team/company-profile/logo', async (request, response) => {
    const caller = getAdminCaller(request);
    const [logo] = await receiveImages(request, response, [LOGO_FIELD]);
    await saveCompanyLogo(context, caller, logo);
    response.json(await getCompanyProfile(context, caller));
  });

  router.delete('/team/company-profile/logo', async (request, response) => {
    const caller = getAdminCaller(request);
    await saveCompanyLogo(context, caller, null);
    response.json(await getCompanyProfile(context, caller));
  });
}
