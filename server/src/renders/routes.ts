import { createRenderRequestSchema, createReportRequestSchema, renderListQuerySchema } from '@patiowright/core';
import type { Router } from 'express';
import { z } from 'zod';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { receiveImages, type ImageField } from '../media/imageUpload';
import { authorizeRenderAttempt, createRender, deleteRender, reportRender, retryRender } from './renderMutations';
import { listRenders } from './renderQueries';

const IMAGE_FIELDS: ImageField[] = [
  { name: 'photo', maxSidePx: 2048, format: 'jpeg' },
  { name: 'overlay', maxSidePx: 1536, format: 'png' },
];

const renderParamsSchema = z.object({ renderId: z.uuid() });

export function registerRenderRoutes(router: Router, context: ServerContext): void {
  router.get('/renders', async (request, response) => {
    const query = renderListQuerySchema.parse(request.query);
    response.json(await listRenders(context, getCaller(request), query));
  });

  router.post('/renders', async (request, response) => {
    const caller = getCaller(request);
    await authorizeRenderAttempt(context, caller);
    const [photo, overlay] = await receiveImages(request, response, IMAGE_FIELDS);
    const fields = createRenderRequestSchema.parse(request.body);
    response.status(201).json(await createRender(context, caller, { ...fields, photo, overlay }));
  });

  router.delete('/renders/:renderId', async (request, response) => {
    const { renderId } = renderParamsSchema.parse(request.params);
    await deleteRender(context, getCaller(request), renderId);
    response.sendStatus(204);
  });

  router.post('/renders/:renderId/retry', async (request, response) => {
    const caller = getCaller(request);
    const { renderId } = renderParamsSchema.parse(request.params);
    await authorizeRenderAttempt(context, caller);
    response.json(await retryRender(context, caller, renderId));
  });

  router.post('/renders/:renderId/reports', async (request, response) => {
    const { renderId } = renderParamsSchema.parse(request.params);
    const body = createReportRequestSchema.parse(request.body);
    await reportRender(context, getCaller(request), { ...body, renderId });
    response.sendStatus(204);
  });
}
