import { useEffect } from 'react';
import { Button } from 'react-native';
import type { CheckoutViewProps } from '../../src/services/checkoutView';

/** Shows buttons in place of the dev server's checkout page, and submits that page's form. */
export function FakeCheckoutView({ url, shouldLoadUrl, onLoad, onError }: CheckoutViewProps) {
  useEffect(onLoad, [onLoad]);

  async function submitPayment(method: 'card' | 'debit'): Promise<void> {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: `method=${method}`,
    });
    shouldLoadUrl(response.url);
  }

  return (
    <>
      <Button title="Pay by card" onPress={() => submitPayment('card')} />
      <Button title="Pay by bank debit" onPress={() => submitPayment('debit')} />
      <Button title="Fail to load" onPress={onError} />
    </>
  );
}
