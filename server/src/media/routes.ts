import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { NotFoundError } from '../http/ApiError';
import { getMedia } from './media';
import { isMediaGrantValid } from './mediaUrls';

const mediaParamsSchema = z.object({ mediaId: z.uuid() });
const mediaQuerySchema = z.object({ expiresAtMs: z.coerce.number(), signature: z.string() });

export function registerMediaRoutes(router: Router, context: ServerContext): void {
  router.get('/v1/media/:mediaId', async (request, response) => {
    const { mediaId } = mediaParamsSchema.parse(request.params);
    const { expiresAtMs, signature } = mediaQuerySchema.parse(request.query);
    if (!isMediaGrantValid(context, { mediaId, expiresAtMs }, signature)) {
      throw new NotFoundError(`Media URL is expired or has an invalid signature: mediaId=${mediaId}`);
    }
    const { contentType, content } = await getMedia(context, mediaId);
    const maxAgeSeconds = differenceInSeconds(expiresAtMs, context.clock.getCurrentTime());
    response.set({
      'Content-Type': contentType,
      'Cache-Control': `private, max-age=${maxAgeSeconds}, immutable`,
      // The signature is the authorization, so a page of any origin may embed the file.
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.send(content);
  });
}
