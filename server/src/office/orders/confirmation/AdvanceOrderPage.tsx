import { formatMoney, ORDER_STATUS_LABELS, type OrderStatus } from '@patiowright/core';
import type { OrderRecord } from '../../../orders/orderRecords';
import { Notice } from '../../../web/Notice';
import type { FormState } from '../../forms';
import { getAdvanceLabel } from '../labels';
import { ConfirmationPage } from './ConfirmationPage';
import { NoteField } from './NoteField';

type AdvanceOrderPageProps = { order: OrderRecord; status: OrderStatus; form?: FormState };

export function AdvanceOrderPage({ order, status, form }: AdvanceOrderPageProps) {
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
