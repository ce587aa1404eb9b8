import { waitFor } from '@testing-library/react-native';
import { buyInStore, getServerPlan } from '../support/billing';
import { createPhone, launchApp, renderApp, setAirplaneMode } from '../support/phone';
import { createUser } from '../support/server';
import { enterEmailedCode, requestCode } from '../support/signIn';

test('an unfinished purchase is sent and finished after sign-in', async () => {
  const user = await createUser();
  const phone = await createPhone();
  await buyInStore(phone, user);
  await launchApp(phone);
  await requestCode(user.email);

  await enterEmailedCode(user.email);

  await waitFor(async () => expect(await phone.billing.getUnfinishedPurchases()).toEqual([]));
  await waitFor(async () => expect(await getServerPlan(user)).toBe('pro'));
});

test('an unfinished purchase is sent on reconnecting', async () => {
  const user = await createUser();
  const phone = await renderApp(user);
  await setAirplaneMode(phone, true);
  await buyInStore(phone, user);

  await setAirplaneMode(phone, false);

  await waitFor(async () => expect(await getServerPlan(user)).toBe('pro'));
});
