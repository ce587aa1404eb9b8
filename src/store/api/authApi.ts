import type { CreateSessionRequest, CreateSignInCodeRequest, Me } from '@patiowright/core';
import { api, getDependencies } from './api';

const authApi = api.injectEndpoints({
  endpoints: build => ({
    requestSignInCode: build.mutation<void, CreateSignInCodeRequest>({
      query: body => ({ method: 'POST', path: '/v1/auth/codes', body }),
    }),
    signIn: build.mutation<Me, CreateSessionRequest>({
      queryFn: (credentials, queryApi) => getDependencies(queryApi).sessionManager.signIn(credentials),
    }),
  }),
});

export const { useRequestSignInCodeMutation, useSignInMutation } = authApi;
