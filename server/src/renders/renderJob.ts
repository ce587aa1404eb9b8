import type { RenderError } from '@patiowright/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { getCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { getReferencedVersionRow } from '../designs/versionQueries';
import { ModelError } from '../integrations/ai/types';
import type { Job } from '../jobs/types';
import { getMedia, storeMedia, type MediaFile } from '../media/media';
import { getConsentedModels } from '../users/aiConsent';
import { labelResult } from './renderImages';
import { buildRenderPrompt } from './renderPrompt';
import { changeRenderState, failRenders, matchRenderInState } from './renderStates';
import type { RenderRow } from './schema';

const MODEL_TIMEOUT_MS = 3 * millisecondsInMinute;

async function generateResult(context: ServerContext, render: RenderRow): Promise<MediaFile> {
  if (!render.requesterId) {
    throw new Error(`Render has no requesterId to check consent for: renderId=${render.id}`);
  }
  const { content, contentType } = await getMedia(context, render.compositeMediaId);
  const { spec } = await getReferencedVersionRow(context, render);
  const prompt = buildRenderPrompt(spec, await getCatalog(context));
  const { imageModel } = await getConsentedModels(context, render.requesterId);
  const result = await imageModel.editImage({
    image: { content, name: 'yard.jpg', mimeType: contentType },
    prompt,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
  return labelResult(result, render);
}

function classifyError(error: unknown): RenderError {
  if (!(error instanceof ModelError)) {
    return 'interrupted';
  }
  return error.reason === 'invalidInput' ? 'photoRejected' : 'modelUnavailable';
}

export const generateRenderJob: Job<{ renderId: string }> = {
  name: 'generateRender',
  payloadSchema: z.object({ renderId: z.uuid() }),
  // The provider bills every attempt, so only the user starts another.
  maxAttempts: 1,
  async run(context, { renderId }) {
    const [render] = await changeRenderState(context, matchRenderInState(renderId, 'queued'), { state: 'running' });
    if (!render) {
      return;
    }
    const isStillRunning = matchRenderInState(renderId, 'running');
    try {
      const resultMediaId = await storeMedia(context, await generateResult(context, render));
      await changeRenderState(context, isStillRunning, { state: 'done', resultMediaId });
    } catch (error) {
      context.logger.error({ err: error, renderId }, 'Render failed');
      await failRenders(context, isStillRunning, classifyError(error));
    }
  },
};
