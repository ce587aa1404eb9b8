import type { Order } from '@patiowright/core';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useContactActions } from '../../hooks/useContactActions';

export function ManufacturerContact({ order }: { order: Order }) {
  const { name, phone, email } = order.manufacturer;
  const { callNumber, writeEmail } = useContactActions();
  return (
    <>
      <SectionHeading title="Questions or changes?" variant="heading" />
      <ListGroup>
        <ListRow icon="phone-outline" title={`Call ${name}`} subtitle={phone} onPress={() => callNumber(phone)} />
        <ListRow
          icon="email-outline"
          title={`Email ${name}`}
          subtitle={email}
          onPress={() => writeEmail(email, `Order ${order.number}`)}
        />
      </ListGroup>
    </>
  );
}
