import { formatMoney, ORDER_STATUS_LABELS, type OrderStatus } from '@patiowright/core';
import type { PropsWithChildren } from 'react';
import type { OrderRecord } from '../../orders/orderRecords';
import { getNetDepositCents } from '../../payments/paymentQueries';
import { Form } from '../../web/Form';
import { Notice } from '../../web/Notice';
import { SubmitButton, type SubmitButtonProps } from '../../web/SubmitButton';
import { ButtonLink } from '../components/ButtonLink';
import { TextAreaField } from '../components/fields';
import { OfficePage } from '../components/OfficePage';
import { EMPTY_FORM, getFieldProps, type FormState } from '../forms';
import { buildOrderPath } from '../paths';
import { getAdvanceLabel } from './labels';
import { OrderThumbnail } from './OrderThumbnail';
import { PaymentProblemNotices } from './PaymentProblemNotices';

type ConfirmationPageProps = PropsWithChildren<{
  order: OrderRecord;
  action: 'advance' | 'cancel' | 'balance';
  submitButton: SubmitButtonProps;
  hiddenFields?: Record<string, string>;
}>;

type NotePageProps = { order: OrderRecord; form?: FormState };

function ConfirmationPage({ order, action, submitButton, hiddenFields, children }: ConfirmationPageProps) {
  const orderLink = { label: `Order ${order.number}`, href: buildOrderPath(order.id) };
  return (
    <OfficePage sectionId="orders" title={`${submitButton.label}?`} backLink={orderLink}>
      <Form action={`${orderLink.href}/${action}`} hiddenFields={hiddenFields} className="card stack form-column">
        <div className="summary">
          <OrderThumbnail mediaId={order.thumbnailMediaId} />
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

function NoteField({ form }: { form: FormState }) {
  return (
    <TextAreaField
      {...getFieldProps(form, 'note')}
      label="Note for the buyer"
      hint="Optional. It appears on the order’s timeline in the app."
    />
  );
}

export function AdvanceOrderPage({ order, status, form = EMPTY_FORM }: NotePageProps & { status: OrderStatus }) {
  const { balanceCents } = order.amounts;
  return (
    <ConfirmationPage
      order={order}
      action="advance"
      submitButton={{ label: getAdvanceLabel(status) }}
      hiddenFields={{ status }}
    >
      <p>
        The order moves to <strong>{ORDER_STATUS_LABELS[status]}</strong> and the buyer is notified. This can’t be
        undone
        {status === 'inProduction' && ', and the order can no longer be canceled'}.
      </p>
      {status === 'shipped' && balanceCents > 0 && (
        <Notice tone="warning">The {formatMoney(balanceCents)} balance hasn’t been recorded yet.</Notice>
      )}
      <NoteField form={form} />
    </ConfirmationPage>
  );
}

function describeDepositRefund({ payments, depositState }: OrderRecord): string {
  if (payments.some(payment => payment.isAccepted && payment.isDisputed)) {
    return 'The disputed deposit isn’t refunded, because the bank has already taken it back.';
  }
  if (depositState === 'refundFailed') {
    return 'An earlier refund failed, so the deposit isn’t refunded automatically.';
  }
  if (depositState === 'processing') {
    return 'The deposit is still processing, and is refunded if it clears.';
  }
  const refundCents = getNetDepositCents(payments);
  return refundCents > 0
    ? `The ${formatMoney(refundCents)} deposit is refunded to the card or account that paid it.`
    : 'There’s no deposit to refund.';
}

export function CancelOrderPage({ order, form = EMPTY_FORM }: NotePageProps) {
  return (
    <ConfirmationPage order={order} action="cancel" submitButton={{ label: 'Cancel order', variant: 'destructive' }}>
      <p>{describeDepositRefund(order)} The buyer is notified. This can’t be undone.</p>
      {order.balanceReceivedCents > 0 && (
        <Notice tone="warning">
          The {formatMoney(order.balanceReceivedCents)} balance was paid outside the app, so you’ll need to return it
          yourself.
        </Notice>
      )}
      <NoteField form={form} />
    </ConfirmationPage>
  );
}

export function RecordBalancePage({ order }: { order: OrderRecord }) {
  const { balanceCents } = order.amounts;
  return (
    <ConfirmationPage
      order={order}
      action="balance"
      submitButton={{ label: 'Record balance' }}
      hiddenFields={{ balanceCents: String(balanceCents) }}
    >
      <p>
        Confirm that you’ve received <strong>{formatMoney(balanceCents)}</strong>. The buyer then sees the order as paid
        in full. This can’t be undone.
      </p>
    </ConfirmationPage>
  );
}
