import { formatMoney } from '@patiowright/core';
import { BRAND_COLORS } from '../../../server/src/brand';
import type { CheckoutRequest } from '../../../server/src/integrations/payments/types';
import { TEST_METHOD_IDS, TEST_METHODS } from './testMethods';

type CheckoutPageProps = { request: CheckoutRequest; isOpen: boolean; error?: string };

export function CheckoutPage({ request, isOpen, error }: CheckoutPageProps) {
  const amount = formatMoney(request.amountCents);
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Test checkout · Patiowright</title>
        <style>{STYLE_SHEET}</style>
      </head>
      <body>
        <main>
          <header>
            <strong>Patiowright</strong>
            <mark>Test mode</mark>
          </header>
          <p>{request.description}</p>
          <h1>{amount}</h1>
          {error && <p role="alert">{error}</p>}
          {isOpen ? <PaymentForm amount={amount} /> : <p role="alert">This checkout is closed.</p>}
          <a href={request.cancelUrl}>Back to the order</a>
        </main>
      </body>
    </html>
  );
}

function PaymentForm({ amount }: { amount: string }) {
  return (
    <form method="post">
      <h2 id="methods">Payment method</h2>
      <div role="radiogroup" aria-labelledby="methods">
        {TEST_METHOD_IDS.map(id => (
          <label key={id}>
            <input type="radio" name="method" value={id} defaultChecked={id === 'card'} />
            <span>
              {TEST_METHODS[id].label}
              <small>{TEST_METHODS[id].description}</small>
            </span>
          </label>
        ))}
      </div>
      <small>This page replaces Stripe Checkout in development. No money moves.</small>
      <button>Pay {amount}</button>
    </form>
  );
}

const STYLE_SHEET = `
  @font-face { font-family: Inter; src: url(/dev/fonts/Inter-Regular.ttf); }
  @font-face { font-family: Inter; font-weight: 600 700; src: url(/dev/fonts/Inter-SemiBold.ttf); }
  body { margin: 0; background: ${BRAND_COLORS.surface}; color: ${BRAND_COLORS.text};
    font: 15px/21px Inter, system-ui, Roboto, Helvetica, Arial, sans-serif; }
  main { max-width: 440px; margin: 0 auto; padding: 24px 16px; }
  header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 28px; }
  strong { color: ${BRAND_COLORS.primary}; font-size: 20px; }
  mark, [role=alert] { background: ${BRAND_COLORS.primaryContainer}; color: ${BRAND_COLORS.onPrimaryContainer}; }
  mark { padding: 2px 10px; border-radius: 999px; font-size: 12px; font-weight: 600; }
  [role=alert] { margin-top: 16px; padding: 12px 16px; border-radius: 14px; }
  p, small, a { color: ${BRAND_COLORS.textSecondary}; }
  p { margin: 0; }
  h1 { margin: 4px 0 0; font-size: 34px; line-height: 40px; }
  h2 { margin: 0; font-size: 15px; }
  small { display: block; font-size: 13px; line-height: 18px; }
  form { display: grid; gap: 12px; margin-top: 28px; }
  [role=radiogroup] { overflow: hidden; border: 1px solid ${BRAND_COLORS.border}; border-radius: 18px; }
  label { display: flex; align-items: center; gap: 14px; padding: 12px 16px; cursor: pointer; }
  label + label { border-top: 1px solid ${BRAND_COLORS.border}; }
  label:has(:checked) { background: ${BRAND_COLORS.background}; }
  input { width: 20px; height: 20px; margin: 0; accent-color: ${BRAND_COLORS.primary}; }
  button { height: 52px; margin-top: 8px; border: 0; border-radius: 14px; background: ${BRAND_COLORS.primary};
    color: ${BRAND_COLORS.onPrimary}; font: inherit; font-size: 16px; font-weight: 600; cursor: pointer; }
  a { display: block; padding: 16px; text-align: center; }
`;
