import type { CompanyFields, CompanyProfile } from '@patiowright/core';
import type { LocalFile } from '../../services/files';
import { api } from './api';

const PROFILE_PATH = '/v1/team/company-profile';

const companyProfileApi = api.injectEndpoints({
  endpoints: build => ({
    getCompanyProfile: build.query<CompanyProfile, void>({
      query: () => ({ path: PROFILE_PATH }),
      providesTags: ['CompanyProfile'],
    }),
    saveCompanyProfile: build.mutation<CompanyProfile, CompanyFields>({
      query: body => ({ method: 'PUT', path: PROFILE_PATH, body }),
      invalidatesTags: ['CompanyProfile'],
    }),
    /** Null removes the logo. */
    saveCompanyLogo: build.mutation<CompanyProfile, LocalFile | null>({
      query: image => {
        const path = `${PROFILE_PATH}/logo`;
        return image ? { method: 'PUT', path, files: { image } } : { method: 'DELETE', path };
      },
      invalidatesTags: ['CompanyProfile'],
    }),
  }),
});

export const { useGetCompanyProfileQuery, useSaveCompanyProfileMutation, useSaveCompanyLogoMutation } =
  companyProfileApi;
