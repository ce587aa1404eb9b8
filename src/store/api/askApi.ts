import type { AskReply, AskReportRequest, AskRequest, Transcription } from '@patiowright/core';
import { ASK_TIMEOUT_MS } from '../../constants/timeouts';
import type { LocalFile } from '../../services/files';
import { api } from './api';

const askApi = api.injectEndpoints({
  endpoints: build => ({
    sendAskRequest: build.mutation<AskReply, AskRequest>({
      query: body => ({ method: 'POST', path: '/v1/ask', body, timeoutMs: ASK_TIMEOUT_MS }),
    }),
    transcribeRecording: build.mutation<Transcription, LocalFile>({
      query: audio => ({ method: 'POST', path: '/v1/ask/transcriptions', files: { audio } }),
    }),
    reportAskReply: build.mutation<null, AskReportRequest>({
      query: body => ({ method: 'POST', path: '/v1/ask/reports', body }),
    }),
  }),
});

export const { useSendAskRequestMutation, useTranscribeRecordingMutation, useReportAskReplyMutation } = askApi;
