import { canCreateDesign, hasEntitlement, SUBSCRIPTION_PLANS, type Feature, type SubscriptionPlan } from '../../src';

function listEntitledPlans(feature: Feature): SubscriptionPlan[] {
  return SUBSCRIPTION_PLANS.filter(plan => hasEntitlement(plan, feature));
}

test.each<Feature>(['unlimitedDesigns', 'quotePdf', 'drawings', 'customLines', 'orders'])(
  'Pro and Pro+ include %s',
  feature => {
    expect(listEntitledPlans(feature)).toEqual(['pro', 'proPlus']);
  },
);

test.each<Feature>(['ask', 'augmentedReality', 'photoRenders'])('only Pro+ includes %s', feature => {
  expect(listEntitledPlans(feature)).toEqual(['proPlus']);
});

test.each<[SubscriptionPlan, number, boolean]>([
  ['free', 2, true],
  ['free', 3, false],
  ['pro', 3, true],
])('canCreateDesign on %s with %d designs is %s', (plan, designCount, isAllowed) => {
  expect(canCreateDesign(plan, designCount)).toBe(isAllowed);
});
