import type { AskReply, AskReportRequest, AskRequest, Transcription } from '@patiowright/core';
import { ASK_TIMEOUT_MS } from '../../constants/timeouts';
import type { LocalFile } from '../../services/files';
import type { RequestError } from '../http/requestError';
import { api } from './api';

/** These errors mean that the consent or the plan has changed since this phone loaded it. */
function listStaleTags(_result: unknown, error: RequestError | undefined): 'Me'[] {
  return error?.code === 'aiConsentRequired' || error?.code === 'planRequired' ? ['Me'] : [];
}

const askApi = api.injectEndpoints({
  endpoints: build => ({
    sendAskRequest: build.mutation<AskReply, AskRequest>({
      query: body => ({ method: 'POST', path: '/v1/ask', body, timeoutMs: ASK_TIMEOUT_MS }),
      invalidatesTags: listStaleTags,
    }),
    transcribeRecording: build.mutation<Transcription, LocalFile>({
      query: audio => ({ method: 'POST', path: '/v1/ask/transcriptions', files: { audio } }),
      invalidatesTags: listStaleTags,
    }),
    reportAskReply: build.mutation<null, AskReportRequest>({
      query: body => ({ method: 'POST', path: '/v1/ask/reports', body }),
    }),
  }),
});

export const { useSendAskRequestMutation, useTranscribeRecordingMutation, useReportAskReplyMutation } = askApi;
