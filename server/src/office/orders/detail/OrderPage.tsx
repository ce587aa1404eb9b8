import { canCancelOrder, getNextStaffStatus } from '@patiowright/core';
import type { OrderRecord } from '../../../orders/orderRecords';
import type { OrderEventRow } from '../../../orders/schema';
import { ButtonLink } from '../../../web/ButtonLink';
import { OfficePage } from '../../components/OfficePage';
import { EMPTY_FORM, type FormState } from '../../forms';
import { appendQuery, buildOrderPath, OFFICE_PATHS } from '../../paths';
import { getAdvanceLabel } from '../labels';
import { OrderStatusBadge } from '../OrderStatusBadge';
import { PaymentProblemNotices } from '../PaymentProblemNotices';
import { BuyerCard } from './BuyerCard';
import { DesignOverview } from './DesignOverview';
import { PartsCard } from './PartsCard';
import { PaymentCard } from './PaymentCard';
import { SectionCard } from './SectionCard';
import { ShippingCard } from './ShippingCard';
import { TimelineCard } from './TimelineCard';

/** `form` is the state of the ship date's form. */
type OrderPageProps = { order: OrderRecord; events: OrderEventRow[]; form?: FormState };

function OrderActions({ order }: { order: OrderRecord }) {
  const orderPath = buildOrderPath(order.id);
  const status = getNextStaffStatus(order.status);
  return (
    <>
      {canCancelOrder(order.status) && <ButtonLink href={`${orderPath}/cancel`} label="Cancel order" />}
      <ButtonLink href={`${orderPath}/plans.pdf`} label="Plans PDF" icon="document" />
      {status && (
        <ButtonLink
          href={appendQuery(`${orderPath}/advance`, { status })}
          label={getAdvanceLabel(status)}
          variant="primary"
        />
      )}
    </>
  );
}

export function OrderPage({ order, events, form = EMPTY_FORM }: OrderPageProps) {
  const { snapshot } = order;
  return (
    <OfficePage
      sectionId="orders"
      title={`Order ${order.number}`}
      badge={<OrderStatusBadge status={order.status} />}
      subtitle={`${snapshot.designName} · Version ${order.version}`}
      backLink={{ label: 'All orders', href: OFFICE_PATHS.orders }}
      actions={<OrderActions order={order} />}
    >
      <PaymentProblemNotices order={order} />
      <div className="detail-columns">
        <DesignOverview order={order} />
        <div className="stack detail-aside">
          <PaymentCard order={order} />
          <TimelineCard order={order} events={events} />
          <ShippingCard order={order} form={form} />
          <BuyerCard order={order} />
        </div>
        <div className="stack">
          <PartsCard order={order} />
          {snapshot.spec.sections.map(section => (
            <SectionCard key={section.id} snapshot={snapshot} section={section} />
          ))}
        </div>
      </div>
    </OfficePage>
  );
}
