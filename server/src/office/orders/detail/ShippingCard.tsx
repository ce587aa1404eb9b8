import { isAwaitingShipment, isDeliveryIncluded } from '@patiowright/core';
import type { OrderRecord } from '../../../orders/orderRecords';
import { Form } from '../../../web/Form';
import { SubmitButton } from '../../../web/SubmitButton';
import { TextField } from '../../../web/TextField';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { getFieldProps, type FormState } from '../../forms';
import { buildOrderPath } from '../../paths';

type ShippingCardProps = { order: OrderRecord; form: FormState };

function ShipDateForm({ order, form }: ShippingCardProps) {
  const fieldProps = getFieldProps(form, 'shipDate', order.estimatedShipDate ?? '');
  return (
    <Form action={`${buildOrderPath(order.id)}/ship-date`}>
      <TextField
        {...fieldProps}
        type="date"
        label="Estimated ship date"
        hint="The buyer is notified of a new date."
        autoFocus={Boolean(fieldProps.error)}
      />
      <SubmitButton label="Save date" variant="secondary" />
    </Form>
  );
}

export function ShippingCard({ order, form }: ShippingCardProps) {
  const { name, address, phone } = order.shippingAddress;
  const deliveryBadge = !isDeliveryIncluded(order.snapshot) && <Badge label="Delivery not included" tone="warning" />;
  return (
    <Card title="Ship to" accessory={deliveryBadge}>
      <div>
        <strong>{name}</strong>
        <p className="user-text">{address}</p>
        <p className="secondary">{phone}</p>
      </div>
      {isAwaitingShipment(order.status) && <ShipDateForm order={order} form={form} />}
    </Card>
  );
}
