import { createDesignRequestSchema, designListQuerySchema, updateDesignRequestSchema } from '@patiowright/core';
import type { Router } from 'express';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { createDesign, deleteDesign, updateDesign } from './designMutations';
import { getDesign, listDesigns } from './designQueries';
import { acquireEditLock, releaseEditLock } from './editLock';
import { designParamsSchema } from './params';

export function registerDesignRoutes(router: Router, context: ServerContext): void {
  router.get('/designs', async (request, response) => {
    const query = designListQuerySchema.parse(request.query);
    response.json(await listDesigns(context, getCaller(request), query));
  });

  router.post('/designs', async (request, response) => {
    const body = createDesignRequestSchema.parse(request.body);
    response.status(201).json(await createDesign(context, getCaller(request), body));
  });

  router.get('/designs/:designId', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    response.json(await getDesign(context, getCaller(request), designId));
  });

  router.patch('/designs/:designId', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    const body = updateDesignRequestSchema.parse(request.body);
    response.json(await updateDesign(context, getCaller(request), { ...body, designId }));
  });

  router.delete('/designs/:designId', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    await deleteDesign(context, getCaller(request), designId);
    response.sendStatus(204);
  });

  router.put('/designs/:designId/lock', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    response.json(await acquireEditLock(context, getCaller(request), designId));
  });

  router.delete('/designs/:designId/lock', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    await releaseEditLock(context, getCaller(request), designId);
    response.sendStatus(204);
  });
}
