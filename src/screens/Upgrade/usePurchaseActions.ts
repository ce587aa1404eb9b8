import { formatDate, PLAN_LABELS, type BillingAccount, type PaidPlan, type Subscription } from '@patiowright/core';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { api } from '../../store/api/api';
import type { IncompletePurchaseStatus } from '../../store/billing/purchaseOutcome';
import { buyPlan, restorePurchase, type PurchaseThunk } from '../../store/billing/purchaseThunks';
import { useAppDispatch } from '../../store/hooks';

type ActionName = 'buy' | 'restore';

export type PurchaseActions = {
  runningAction: ActionName | null;
  /** Why the last action did not change the plan. */
  incompleteStatus: IncompletePurchaseStatus | null;
  startPurchase: (account: BillingAccount, plan: PaidPlan) => void;
  startRestore: () => void;
  openManagement: () => void;
};

const FAILURE_STATUSES: Record<ActionName, IncompletePurchaseStatus> = { buy: 'failed', restore: 'restoreFailed' };

function describeConfirmation({ plan, scheduledPlan, expiresAt }: Subscription): string {
  return scheduledPlan
    ? `${PLAN_LABELS[scheduledPlan]} starts on ${formatDate(expiresAt)}.`
    : `Your ${PLAN_LABELS[plan]} plan is active.`;
}

export function usePurchaseActions(): PurchaseActions {
  const dispatch = useAppDispatch();
  const { billing, haptics } = useServices();
  const { showToast } = useToast();
  const teamPlan = useMe().team.plan;
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [lastAttempt, setLastAttempt] = useState<{ status: IncompletePurchaseStatus; teamPlan: string } | null>(null);

  async function runAction(name: ActionName, thunk: PurchaseThunk): Promise<void> {
    setLastAttempt(null);
    setRunningAction(name);
    const outcome = await dispatch(thunk).catch(() => ({ status: FAILURE_STATUSES[name] }));
    setRunningAction(null);
    if (outcome.status === 'confirmed') {
      haptics.playSuccess();
      showToast({ message: describeConfirmation(outcome.subscription), tone: 'success' });
    } else {
      setLastAttempt({ status: outcome.status, teamPlan });
    }
  }

  async function openManagement(): Promise<void> {
    try {
      await billing.openSubscriptionManagement();
      dispatch(api.util.invalidateTags(['Me']));
    } catch {
      showToast({ message: 'We couldn’t open your subscriptions. Try again.', tone: 'error' });
    }
  }

  return {
    runningAction,
    // A pending or unconfirmed purchase can complete in the background, which changes the plan.
    incompleteStatus: lastAttempt?.teamPlan === teamPlan ? lastAttempt.status : null,
    startPurchase: (account, plan) => runAction('buy', buyPlan(account, plan)),
    startRestore: () => runAction('restore', restorePurchase()),
    openManagement,
  };
}
