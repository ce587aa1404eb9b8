import { formatMoney } from '@patiowright/core';
import type { CheckoutRequest } from '../../../server/src/integrations/payments/types';
import { STYLE_SHEET } from './styleSheet';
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
            <p>{request.description}</p>
            <mark>Test mode</mark>
          </header>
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
      <button>Pay {amount}</button>
      <small>No money moves in test mode.</small>
    </form>
  );
}
