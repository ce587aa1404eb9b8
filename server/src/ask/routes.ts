import { askReportRequestSchema, askRequestSchema, MAX_AUDIO_BYTES } from '@patiowright/core';
import type { Router } from 'express';
import { getCaller } from '../auth/caller';
import type { ServerContext } from '../context';
import { receiveFiles } from '../media/fileUpload';
import { createContentReport } from '../reports/reports';
import { authorizeAskRequest } from './access';
import { answerRequest } from './answerRequest';
import { transcribeRecording } from './transcribeRecording';

export function registerAskRoutes(router: Router, context: ServerContext): void {
  router.post('/ask', async (request, response) => {
    const caller = getCaller(request);
    await authorizeAskRequest(context, caller);
    response.json(await answerRequest(context, caller, askRequestSchema.parse(request.body)));
  });

  router.post('/ask/transcriptions', async (request, response) => {
    const caller = getCaller(request);
    await authorizeAskRequest(context, caller);
    const [audio] = await receiveFiles(request, response, { fieldNames: ['audio'], maxFileBytes: MAX_AUDIO_BYTES });
    response.json(await transcribeRecording(context, caller, audio.buffer));
  });

  router.post('/ask/reports', async (request, response) => {
    const body = askReportRequestSchema.parse(request.body);
    await createContentReport(context, getCaller(request), { ...body, kind: 'ask' });
    response.sendStatus(204);
  });
}
