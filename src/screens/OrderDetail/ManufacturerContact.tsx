import type { Order } from '@patiowright/core';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useContactActions } from '../../hooks/useContactActions';

export function ManufacturerContact({ order }: { order: Order }) {
  const { name, phone, email } = order.manufacturer;
  const { callNumber, writeEmail } = useContactActions();
  return (
    <ListSection title="Questions or changes?">
      <ListRow icon="phone-outline" title={`Call ${name}`} subtitle={phone} onPress={() => callNumber(phone)} />
      <ListRow
        icon="email-outline"
        title={`Email ${name}`}
        subtitle={email}
        onPress={() => writeEmail(email, `Order ${order.number}`)}
      />
    </ListSection>
  );
}
