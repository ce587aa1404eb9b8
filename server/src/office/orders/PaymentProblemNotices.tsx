import type { OrderRecord } from '../../orders/orderRecords';
import { Notice } from '../../web/Notice';
import { listPaymentProblems } from './paymentProblems';

export function PaymentProblemNotices({ order }: { order: OrderRecord }) {
  return listPaymentProblems(order).map(({ title, message, stripeUrl }) => (
    <Notice key={message} tone="error">
      <strong>{title}.</strong> {message} {stripeUrl && <a href={stripeUrl}>Open in Stripe</a>}
    </Notice>
  ));
}
