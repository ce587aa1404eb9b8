import { describeBillingPeriod } from '../../../src/screens/Upgrade/billingPeriod';

test.each([
  ['P1Y', { priceSuffix: 'a year', frequency: 'yearly' }],
  ['P3M', { priceSuffix: 'every 3 months', frequency: 'every 3 months' }],
])('describes the billing period %s', (billingPeriod, expected) => {
  expect(describeBillingPeriod(billingPeriod)).toEqual(expected);
});
