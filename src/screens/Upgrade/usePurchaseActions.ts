import type { BillingAccount, PaidPlan, SubscriptionPlan } from '@patiowright/core';
import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { api } from '../../store/api/api';
import type { IncompletePurchaseStatus, PurchaseOutcome } from '../../store/billing/purchaseOutcome';
import { buyPlan, restorePurchase, type PurchaseThunk } from '../../store/billing/purchaseThunks';
import { useAppDispatch } from '../../store/hooks';

type ActionName = 'buy' | 'restore';
type Attempt = { outcome: PurchaseOutcome; initialPlan: SubscriptionPlan };

export type PurchaseActions = {
  runningAction: ActionName | null;
  lastOutcome: PurchaseOutcome | null;
  startPurchase: (account: BillingAccount, plan: PaidPlan) => void;
  startRestore: () => void;
  openManagement: () => void;
};

const FAILURE_STATUSES: Record<ActionName, IncompletePurchaseStatus> = { buy: 'failed', restore: 'restoreFailed' };

/** A pending or unconfirmed purchase can complete in the background, which changes the plan. */
function isOutdated({ outcome, initialPlan }: Attempt, teamPlan: SubscriptionPlan): boolean {
  return outcome.status !== 'confirmed' && teamPlan !== initialPlan;
}

export function usePurchaseActions(): PurchaseActions {
  const dispatch = useAppDispatch();
  const { billing, haptics } = useServices();
  const { showToast } = useToast();
  const teamPlan = useMe().team.plan;
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [lastAttempt, setLastAttempt] = useState<Attempt | null>(null);

  async function runAction(name: ActionName, thunk: PurchaseThunk): Promise<void> {
    setLastAttempt(null);
    setRunningAction(name);
    const outcome = await dispatch(thunk).catch(() => ({ status: FAILURE_STATUSES[name] }));
    setRunningAction(null);
    setLastAttempt({ outcome, initialPlan: teamPlan });
    if (outcome.status === 'confirmed') {
      haptics.playSuccess();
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
    lastOutcome: lastAttempt && !isOutdated(lastAttempt, teamPlan) ? lastAttempt.outcome : null,
    startPurchase: (account, plan) => runAction('buy', buyPlan(account, plan)),
    startRestore: () => runAction('restore', restorePurchase()),
    openManagement,
  };
}
