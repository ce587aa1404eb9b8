import type { SubscriptionPlan } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { getBillingAccount, setPlan, type ApiUser } from '../../dev/apiClient';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { openAccountTab } from './account';
import { pressButton } from './interactions';
import { changeAppState, renderApp } from './phone';

/** From any tab. */
export async function openUpgrade() {
  await openAccountTab();
  await pressButton(/^(Free|Pro\+?) plan/);
  await findPlanCard('Pro');
}

export async function launchUpgrade(user: ApiUser) {
  const phone = await renderApp(user);
  await openUpgrade();
  return phone;
}

export function findPlanCard(planLabel: 'Pro' | 'Pro+') {
  return screen.findByRole('radio', { name: planLabel === 'Pro' ? /^Pro,/ : /^Pro\+,/ });
}

/** Buys Pro for the user's team in the phone's store, without telling the app or the server. */
export async function buyInStore(phone: FakeServices, user: ApiUser) {
  const { id, productIds } = await getBillingAccount(user);
  await phone.billing.buyProduct({ productId: productIds.pro, billingAccountId: id });
}

export async function getServerPlan(user: ApiUser): Promise<SubscriptionPlan> {
  return (await getBillingAccount(user)).subscription?.plan ?? 'free';
}

/** Ends the user's subscription while the app is in the background. */
export async function expireSubscription(user: ApiUser) {
  await changeAppState('background');
  await setPlan(user, 'free');
  await changeAppState('active');
}
