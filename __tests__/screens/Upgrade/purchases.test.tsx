import { act, screen, userEvent } from '@testing-library/react-native';
import type { ApiUser } from '../../../dev/apiClient';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buyInStore, findPlanCard, getServerPlan, launchUpgrade } from '../../support/billing';
import { pressButton } from '../../support/interactions';
import { failRequests, restoreNetwork } from '../../support/network';
import { changeAppState } from '../../support/phone';
import { createUser } from '../../support/server';

function findPlanHeading(planLabel: string) {
  return screen.findByRole('heading', { name: `You’re on ${planLabel}` });
}

describe('on Free', () => {
  let user: ApiUser;
  let phone: FakeServices;

  beforeEach(async () => {
    user = await createUser();
    phone = await launchUpgrade(user);
  });

  async function buyWhileServerFails() {
    failRequests(phone, '/purchases');
    await pressButton('Upgrade to Pro');
    await screen.findByText('Your purchase is safe.');
    restoreNetwork(phone);
  }

  test('a purchase grants the plan and is finished', async () => {
    await pressButton('Upgrade to Pro');

    expect(await findPlanHeading('Pro')).toBeOnTheScreen();
    expect(await phone.billing.getUnfinishedPurchases()).toEqual([]);
  });

  test.each([
    ['pending', /Purchase pending/],
    ['cancelled', /You weren’t charged/],
    ['failed', /didn’t go through/],
  ] as const)('a %s purchase is explained and grants nothing', async (outcome, expectedText) => {
    phone.billing.purchaseOutcome.setValue(outcome);

    await pressButton('Upgrade to Pro');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await getServerPlan(user)).toBe('free');
  });

  test('the approval of a pending purchase replaces its notice with the plan', async () => {
    phone.billing.purchaseOutcome.setValue('pending');
    await pressButton('Upgrade to Pro');
    await screen.findByText(/Purchase pending/);

    await act(async () => phone.billing.approvePendingPurchases());

    expect(await findPlanHeading('Pro')).toBeOnTheScreen();
    expect(screen.queryByText(/Purchase pending/)).not.toBeOnTheScreen();
  });

  test('a pending purchase disables a second one', async () => {
    phone.billing.purchaseOutcome.setValue('pending');

    await pressButton('Upgrade to Pro');

    await screen.findByText(/Purchase pending/);
    expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeDisabled();
  });

  test('Check again confirms a purchase that the server has not stored', async () => {
    await buyWhileServerFails();

    await pressButton('Check again');

    expect(await findPlanHeading('Pro')).toBeOnTheScreen();
  });

  test('a purchase that the server has not stored stays unfinished', async () => {
    await buyWhileServerFails();

    expect(await phone.billing.getUnfinishedPurchases()).toHaveLength(1);
  });

  test('an unfinished purchase is sent again when the app returns to the foreground', async () => {
    await buyWhileServerFails();

    await changeAppState('active');

    expect(await findPlanHeading('Pro')).toBeOnTheScreen();
  });

  test("Restore grants the store account's subscription", async () => {
    await buyInStore(phone, user);

    await pressButton('Restore purchases');

    expect(await findPlanHeading('Pro')).toBeOnTheScreen();
  });

  test('Restore says when there is nothing to restore', async () => {
    await pressButton('Restore purchases');

    expect(await screen.findByText('This store account has no active subscription.')).toBeOnTheScreen();
  });

  test.each(['Restore purchases', 'Upgrade to Pro'])(
    "%s leaves another team's subscription with that team",
    async buttonName => {
      const otherUser = await createUser();
      await buyInStore(phone, otherUser);

      await pressButton(buttonName);

      expect(await screen.findByText(/already pays for another team/)).toBeOnTheScreen();
      expect([await getServerPlan(user), await getServerPlan(otherUser)]).toEqual(['free', 'pro']);
    },
  );
});

describe('a plan change', () => {
  test('to a higher plan replaces the current purchase at once', async () => {
    const phone = await launchUpgrade(await createUser({ plan: 'pro' }));
    const buyProduct = jest.spyOn(phone.billing, 'buyProduct');

    await pressButton('Upgrade to Pro+');

    expect(await findPlanHeading('Pro+')).toBeOnTheScreen();
    expect(buyProduct.mock.calls).toMatchObject([[{ replacement: { mode: 'upgrade' } }]]);
  });

  test('to a lower plan waits for the renewal', async () => {
    await launchUpgrade(await createUser({ plan: 'proPlus' }));
    await userEvent.press(await findPlanCard('Pro'));

    await pressButton('Switch to Pro at renewal');

    expect(await screen.findByRole('radio', { name: /^Pro\+, .*Current plan, Changes to Pro on/ })).toBeOnTheScreen();
  });

  test('is refused when another store account pays for the plan', async () => {
    const phone = await launchUpgrade(await createUser({ plan: 'pro' }));
    phone.billing.isTeamPayer.setValue(false);

    await pressButton('Upgrade to Pro+');

    expect(await screen.findByText(/Another store account pays for your plan/)).toBeOnTheScreen();
  });
});
