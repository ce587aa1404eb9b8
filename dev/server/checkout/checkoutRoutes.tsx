import express, { type Router } from 'express';
import { renderToStaticMarkup } from 'react-dom/server';
import { z } from 'zod';
import type { ServerContext } from '../../../server/src/context';
import type { PaymentState } from '../../../server/src/integrations/payments/types';
import { orderParamsSchema } from '../../../server/src/orders/params';
import { receivePaymentEvent } from '../../../server/src/payments/paymentJobs';
import { listPayments } from '../../../server/src/payments/paymentQueries';
import type { FakePaymentProvider } from '../fakes/fakePaymentProvider';
import { CheckoutPage } from './CheckoutPage';
import { DEBIT_DURATION_MS, TEST_METHOD_IDS, TEST_METHODS } from './testMethods';

const paymentFormSchema = z.object({ method: z.enum(TEST_METHOD_IDS) });

/** Serves the fake provider's checkout page. A payment enters the server where a verified webhook does. */
export function registerCheckoutRoutes(router: Router, context: ServerContext, provider: FakePaymentProvider): void {
  async function renderPage(sessionId: string, error?: string): Promise<string> {
    const { state } = await provider.getSession(sessionId);
    const page = <CheckoutPage request={provider.getRequest(sessionId)} isOpen={state === 'open'} error={error} />;
    return `<!doctype html>${renderToStaticMarkup(page)}`;
  }

  function changeSessionState(sessionId: string, state: PaymentState): Promise<void> {
    return receivePaymentEvent(context, provider.setSessionState(sessionId, state));
  }

  function scheduleSettlement(sessionId: string, state: PaymentState): void {
    const logError = (error: unknown) => context.logger.warn({ err: error }, 'Test debit was not settled');
    setTimeout(() => changeSessionState(sessionId, state).catch(logError), DEBIT_DURATION_MS).unref();
  }

  router.use('/fonts', express.static('assets/fonts'));

  router.get('/checkout/:sessionId', async (request, response) => {
    response.send(await renderPage(request.params.sessionId));
  });

  router.post('/checkout/:sessionId', express.urlencoded(), async (request, response) => {
    const { sessionId } = request.params;
    const { state, settledState } = TEST_METHODS[paymentFormSchema.parse(request.body).method];
    if (state === 'open') {
      response.send(await renderPage(sessionId, 'Your card was declined. Try another payment method.'));
      return;
    }
    if ((await provider.getSession(sessionId)).state !== 'open') {
      response.send(await renderPage(sessionId));
      return;
    }
    await changeSessionState(sessionId, state);
    if (settledState) {
      scheduleSettlement(sessionId, settledState);
    }
    response.redirect(303, provider.getRequest(sessionId).successUrl);
  });

  // Fails the order's newest payment without the wait for DEBIT_DURATION_MS.
  router.put('/orders/:orderId/payment-failure', async (request, response) => {
    const { orderId } = orderParamsSchema.parse(request.params);
    const [payment] = await listPayments(context, [orderId]);
    await changeSessionState(payment.sessionId, 'failed');
    response.sendStatus(204);
  });
}
