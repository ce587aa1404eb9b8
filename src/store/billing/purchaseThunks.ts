import { isHigherPlan, type BillingAccount, type PaidPlan } from '@patiowright/core';
import type { PurchaseRequest, StorePurchase } from '../../services/billing';
import { billingApi } from '../api/billingApi';
import type { AppThunk } from '../createAppStore';
import { hasErrorCode } from '../http/requestError';
import type { PurchaseOutcome } from './purchaseOutcome';

/** Rejects when a call to the store fails. */
export type PurchaseThunk = AppThunk<Promise<PurchaseOutcome>>;

/** Sends the purchase to the server, and finishes it in the store only once the server has stored it. */
export function deliverPurchase(purchase: StorePurchase): PurchaseThunk {
  return async (dispatch, _getState, { services: { billing } }) => {
    const request = { store: billing.store, proof: purchase.proof };
    const { data: account, error } = await dispatch(
      billingApi.endpoints.submitPurchase.initiate(request, { track: false }),
    );
    if (account) {
      await billing.finishPurchase(purchase);
      return account.subscription
        ? { status: 'confirmed', subscription: account.subscription }
        : { status: 'inactive' };
    }
    if (hasErrorCode(error, 'purchaseOwnedByOtherTeam')) {
      // The server has stored it for that team.
      await billing.finishPurchase(purchase);
      return { status: 'ownedByOtherTeam' };
    }
    return { status: hasErrorCode(error, 'purchaseInvalid') ? 'invalid' : 'unconfirmed' };
  };
}

function buyProduct(request: PurchaseRequest): PurchaseThunk {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.buyProduct(request);
    return result.status === 'purchased' ? dispatch(deliverPurchase(result.purchase)) : result;
  };
}

export function buyPlan(account: BillingAccount, plan: PaidPlan): PurchaseThunk {
  return async (dispatch, _getState, { services }) => {
    const request = { productId: account.productIds[plan], billingAccountId: account.id };
    const purchase = (await services.billing.getCurrentPurchases()).at(0);
    if (!purchase) {
      // A second store account would pay beside the first, not in its place.
      return account.subscription ? { status: 'paidByOtherAccount' } : dispatch(buyProduct(request));
    }

    // A store account holds one subscription, so buying would change the plan of whichever team owns that one.
    const outcome = await dispatch(deliverPurchase(purchase));
    if (outcome.status === 'inactive') {
      return dispatch(buyProduct(request));
    }
    if (outcome.status === 'unconfirmed') {
      return { status: 'serverFailed' };
    }
    if (outcome.status !== 'confirmed' || outcome.subscription.plan === plan) {
      return outcome;
    }
    const mode = isHigherPlan(plan, outcome.subscription.plan) ? 'upgrade' : 'downgrade';
    return dispatch(buyProduct({ ...request, replacement: { purchase, mode } }));
  };
}

export function restorePurchase(): PurchaseThunk {
  return async (dispatch, _getState, { services }) => {
    const purchase = (await services.billing.restorePurchases()).at(0);
    return purchase ? dispatch(deliverPurchase(purchase)) : { status: 'inactive' };
  };
}
