import { buildCheckoutReturnUrl, buildOrderDeepLink, getCheckoutOutcome, parseOrderDeepLink } from '../../src';

const LINK = { teamId: '6f1c2d0e-3a4b-4c5d-8e6f-7a8b9c0d1e2f', orderId: '0b9e8d7c-6b5a-4f3e-9d2c-1b0a9f8e7d6c' };

test('a deep link carries the team and the order', () => {
  expect(parseOrderDeepLink(buildOrderDeepLink(LINK))).toEqual(LINK);
});

test.each(['patiowright://', 'patiowright://teams/1/orders/2', `https://example.com/${buildOrderDeepLink(LINK)}`])(
  '%s is not an order link',
  url => {
    expect(parseOrderDeepLink(url)).toBeUndefined();
  },
);

test.each(['completed', 'cancelled'] as const)('a return URL reports the outcome %s', outcome => {
  expect(getCheckoutOutcome(buildCheckoutReturnUrl('https://api.example.com', LINK, outcome))).toBe(outcome);
});

test("a bank's page that only mentions the return URL does not end checkout", () => {
  const returnUrl = buildCheckoutReturnUrl('https://api.example.com', LINK, 'completed');

  expect(getCheckoutOutcome(`https://bank.example.com/verify?next=${returnUrl}`)).toBeUndefined();
});
