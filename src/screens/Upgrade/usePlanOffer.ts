import type { BillingAccount } from '@patiowright/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMe } from '../../hooks/useMe';
import { useServices } from '../../services/ServicesContext';
import { useGetBillingAccountQuery, useGetPlanProductsQuery, type PlanProducts } from '../../store/api/billingApi';

export type PlanOffer =
  | { status: 'ready'; account: BillingAccount; products: PlanProducts }
  | { status: 'loading' | 'offline' | 'adminRequired' | 'otherStore'; account?: BillingAccount }
  | { status: 'serverFailed' | 'storeFailed'; account?: BillingAccount; retryRequest: () => void };

/** What this user can buy for the team on this phone, or why there is nothing. */
export function usePlanOffer(): PlanOffer {
  const { billing } = useServices();
  const { role } = useMe().user;
  const isOnline = useIsOnline();
  const accountQuery = useGetBillingAccountQuery();
  const account = accountQuery.data;
  const productsQuery = useGetPlanProductsQuery(account?.productIds ?? skipToken);

  if (role !== 'admin') {
    return { status: 'adminRequired', account };
  }
  if (account?.subscription && account.subscription.store !== billing.store) {
    return { status: 'otherStore', account };
  }
  if (!isOnline) {
    return { status: 'offline', account };
  }
  if (accountQuery.isError) {
    return { status: 'serverFailed', account, retryRequest: accountQuery.refetch };
  }
  if (productsQuery.isError) {
    return { status: 'storeFailed', account, retryRequest: productsQuery.refetch };
  }
  if (!account || !productsQuery.data) {
    return { status: 'loading', account };
  }
  return { status: 'ready', account, products: productsQuery.data };
}
