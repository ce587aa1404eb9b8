import { isFinalStatus, ORDER_STATUS_LABELS, ORDER_STEPS } from '@patiowright/core';
import type { OrderRecord } from '../../../orders/orderRecords';
import type { OrderEventRow } from '../../../orders/schema';
import { EmailAddress } from '../../../web/EmailAddress';
import { Icon } from '../../../web/Icon';
import { Card } from '../../components/Card';
import { DateText } from '../../components/DateText';

function TimelineEvent({ event, isCurrent }: { event: OrderEventRow; isCurrent: boolean }) {
  return (
    <li className="timeline-event" aria-current={isCurrent && 'step'}>
      <span className="timeline-marker">
        {!isCurrent && <Icon name={event.status === 'cancelled' ? 'close' : 'check'} />}
      </span>
      <div>
        <div className="row row-spread">
          <strong>{ORDER_STATUS_LABELS[event.status]}</strong>
          <span className="caption">
            <DateText date={event.createdAt} />
          </span>
        </div>
        {event.note && <p className="user-text">{event.note}</p>}
        {event.staffEmail && (
          <p className="caption">
            By <EmailAddress email={event.staffEmail} />
          </p>
        )}
      </div>
    </li>
  );
}

export function TimelineCard({ order: { status }, events }: { order: OrderRecord; events: OrderEventRow[] }) {
  const upcomingSteps = status === 'cancelled' ? [] : ORDER_STEPS.slice(events.length);
  return (
    <Card title="Timeline">
      <ol className="timeline">
        {events.map(event => (
          <TimelineEvent key={event.id} event={event} isCurrent={event.status === status && !isFinalStatus(status)} />
        ))}
        {upcomingSteps.map(step => (
          <li key={step} className="secondary">
            <span className="timeline-marker" />
            {ORDER_STATUS_LABELS[step]}
          </li>
        ))}
      </ol>
    </Card>
  );
}
