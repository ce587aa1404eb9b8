import { pageQuerySchema, saveVersionRequestSchema } from '@patiowright/core';
import type { Router } from 'express';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { receiveImages, type ImageField } from '../media/imageUpload';
import { designParamsSchema, versionParamsSchema } from './params';
import { saveThumbnail, saveVersion } from './versionMutations';
import { getVersion, listVersions } from './versionQueries';

// The width of a design card on a phone with three pixels per point.
const THUMBNAIL_FIELD: ImageField = { name: 'image', maxSidePx: 1080, format: 'jpeg' };

export function registerVersionRoutes(router: Router, context: ServerContext): void {
  router.get('/designs/:designId/versions', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    const query = pageQuerySchema.parse(request.query);
    response.json(await listVersions(context, getCaller(request), { ...query, designId }));
  });

  router.post('/designs/:designId/versions', async (request, response) => {
    const { designId } = designParamsSchema.parse(request.params);
    const body = saveVersionRequestSchema.parse(request.body);
    response.status(201).json(await saveVersion(context, getCaller(request), { ...body, designId }));
  });

  router.get('/designs/:designId/versions/:version', async (request, response) => {
    const versionKey = versionParamsSchema.parse(request.params);
    response.json(await getVersion(context, getCaller(request), versionKey));
  });

  router.put('/designs/:designId/versions/:version/thumbnail', async (request, response) => {
    const versionKey = versionParamsSchema.parse(request.params);
    const [image] = await receiveImages(request, response, [THUMBNAIL_FIELD]);
    response.json(await saveThumbnail(context, getCaller(request), { ...versionKey, image }));
  });
}
