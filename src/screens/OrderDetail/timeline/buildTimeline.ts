import {
  formatMoney,
  formatShipDate,
  ORDER_STEPS,
  type Order,
  type OrderEvent,
  type OrderStatus,
} from '@patiowright/core';

export type StepPhase = 'completed' | 'current' | 'upcoming' | 'cancelled';
export type TimelineStep = { status: OrderStatus; phase: StepPhase; at?: string; detail?: string | null };

function getEventPhase(order: Order, { status }: OrderEvent): StepPhase {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  return status === order.status && status !== 'installed' ? 'current' : 'completed';
}

/** A capped deposit equals the contractor's cost, which the client who is looking on must not see. */
function formatVisibleDeposit({ amounts }: Order): string | undefined {
  return amounts.isDepositCapped ? undefined : formatMoney(amounts.depositCents);
}

function describeUpcomingStep(order: Order, status: OrderStatus): string | undefined {
  if (status === 'shipped' && order.estimatedShipDate) {
    return `Estimated ${formatShipDate(order.estimatedShipDate)}`;
  }
  const deposit = formatVisibleDeposit(order);
  if (status === 'depositPaid' && deposit) {
    return order.depositState === 'processing' ? `${deposit} processing` : `${deposit} due`;
  }
  return undefined;
}

/** The order's events, followed by the steps that remain unless it is cancelled. */
export function buildTimeline(order: Order): TimelineStep[] {
  const pastSteps = order.events.map(event => ({
    status: event.status,
    phase: getEventPhase(order, event),
    at: event.at,
    detail: event.status === 'depositPaid' ? formatVisibleDeposit(order) : event.note,
  }));
  const upcomingStatuses = order.status === 'cancelled' ? [] : ORDER_STEPS.slice(ORDER_STEPS.indexOf(order.status) + 1);
  const upcomingSteps = upcomingStatuses.map((status): TimelineStep => ({
    status,
    phase: 'upcoming',
    detail: describeUpcomingStep(order, status),
  }));
  return [...pastSteps, ...upcomingSteps];
}
