import type { BillingAccount, PaidPlan, SubmitPurchaseRequest } from '@patiowright/core';
import type { StoreProduct } from '../../services/billing';
import { api, getDependencies } from './api';

export type PlanProducts = Record<PaidPlan, StoreProduct>;

export const billingApi = api.injectEndpoints({
  endpoints: build => ({
    getBillingAccount: build.query<BillingAccount, void>({
      query: () => ({ path: '/v1/team/billing' }),
      providesTags: ['Me'],
    }),
    submitPurchase: build.mutation<BillingAccount, SubmitPurchaseRequest>({
      query: body => ({ method: 'POST', path: '/v1/team/billing/purchases', body }),
      invalidatesTags: account => (account ? ['Me'] : []),
    }),
    getPlanProducts: build.query<PlanProducts, BillingAccount['productIds']>({
      async queryFn(productIds, queryApi) {
        const { billing } = getDependencies(queryApi).services;
        const products = await billing.getProducts(Object.values(productIds)).catch(() => []);
        const pro = products.find(product => product.productId === productIds.pro);
        const proPlus = products.find(product => product.productId === productIds.proPlus);
        return pro && proPlus ? { data: { pro, proPlus } } : { error: { code: 'serviceUnavailable' } };
      },
    }),
  }),
});

export const { useGetBillingAccountQuery, useGetPlanProductsQuery } = billingApi;
