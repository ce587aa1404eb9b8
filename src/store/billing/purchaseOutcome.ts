import type { Subscription } from '@patiowright/core';

/** `unconfirmed`: the store has taken the payment, but the server has not stored the purchase yet. */
export type IncompletePurchaseStatus =
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'serverFailed'
  | 'unconfirmed'
  | 'invalid'
  | 'inactive'
  | 'restoreFailed'
  | 'ownedByOtherTeam'
  | 'paidByOtherAccount';

export type PurchaseOutcome =
  { status: 'confirmed'; subscription: Subscription } | { status: IncompletePurchaseStatus };
