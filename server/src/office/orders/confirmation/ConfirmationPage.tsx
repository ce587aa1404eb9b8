import type { PropsWithChildren } from 'react';
import type { OrderRecord } from '../../../orders/orderRecords';
import { ButtonLink } from '../../../web/ButtonLink';
import { Form } from '../../../web/Form';
import { SubmitButton, type SubmitButtonProps } from '../../../web/SubmitButton';
import { OfficePage } from '../../components/OfficePage';
import { buildOrderPath } from '../../paths';
import { OrderThumbnail } from '../OrderThumbnail';
import { PaymentProblemNotices } from '../PaymentProblemNotices';

type ConfirmationPageProps = PropsWithChildren<{
  order: OrderRecord;
  action: 'advance' | 'cancel' | 'balance' | 'refund';
  submitButton: SubmitButtonProps;
  hiddenFields?: Record<string, string>;
}>;

export function ConfirmationPage({ order, action, submitButton, hiddenFields, children }: ConfirmationPageProps) {
  const orderLink = { label: `Order ${order.number}`, href: buildOrderPath(order.id) };
  return (
    <OfficePage sectionId="orders" title={`${submitButton.label}?`} backLink={orderLink}>
      <Form action={`${orderLink.href}/${action}`} hiddenFields={hiddenFields} className="card stack form-column">
        <div className="summary">
          <OrderThumbnail order={order} />
          <div>
            <strong>{order.snapshot.designName}</strong>
            <p className="caption">{`${orderLink.label} · ${order.buyer.teamName}`}</p>
          </div>
        </div>
        <PaymentProblemNotices order={order} />
        {children}
        <div className="actions">
          <SubmitButton {...submitButton} />
          <ButtonLink href={orderLink.href} label="Go back" />
        </div>
      </Form>
    </OfficePage>
  );
}
