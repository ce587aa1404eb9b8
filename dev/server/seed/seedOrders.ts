import type { Design, OrderStep, Page, Quote, QuoteSummary } from '@patiowright/core';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../../server/src/context';
import { listOrderEvents } from '../../../server/src/orders/orderRecords';
import { orderEvents, orders } from '../../../server/src/orders/schema';
import { progressOrder, setOrderShipDate, submitOrder, type ApiUser } from '../../apiClient';

const DAYS_BETWEEN_EVENTS = 6;

type SampleOrder = { designName: string; status: OrderStep; daysUntilShipment?: number };

// "Lakeside entertainer" keeps its quote unordered, for trying the whole flow.
const SAMPLE_ORDERS: SampleOrder[] = [
  { designName: 'Side yard grill', status: 'installed' },
  { designName: 'Pavilion kitchen', status: 'inProduction', daysUntilShipment: 18 },
  { designName: 'Poolside island', status: 'submitted' },
];

const STAFF_NOTES = {
  inProduction: 'Frames are welded. Stone goes on next week.',
  shipped: 'Two crates. The driver calls a day ahead.',
};

async function findQuote(user: ApiUser, designName: string): Promise<Quote> {
  const designs = await user.requestJson<Page<Design>>('GET', `/v1/designs?search=${encodeURIComponent(designName)}`);
  const quotes = await user.requestJson<Page<QuoteSummary>>('GET', `/v1/quotes?designId=${designs.items[0].id}`);
  return user.requestJson('GET', `/v1/quotes/${quotes.items[0].id}`);
}

/** The API stamps every event with the current time, which would put a whole timeline on one day. */
async function backdateOrder(context: ServerContext, orderId: string): Promise<void> {
  const events = await listOrderEvents(context, orderId);
  const times = events.map((event, index) =>
    subDays(event.createdAt, (events.length - 1 - index) * DAYS_BETWEEN_EVENTS),
  );
  for (const [index, event] of events.entries()) {
    await context.database.update(orderEvents).set({ createdAt: times[index] }).where(eq(orderEvents.id, event.id));
  }
  await context.database.update(orders).set({ createdAt: times[0] }).where(eq(orders.id, orderId));
}

export async function seedOrders(context: ServerContext, user: ApiUser): Promise<void> {
  for (const { designName, status, daysUntilShipment } of SAMPLE_ORDERS) {
    const quote = await findQuote(user, designName);
    const { client } = quote.snapshot;
    const shippingAddress = {
      name: client?.name ?? '',
      address: client?.siteAddress ?? '',
      phone: client?.phone ?? '',
    };
    const order = await submitOrder(user, quote.id, { shippingAddress });
    await progressOrder(user, order.id, { status, notes: STAFF_NOTES });
    if (daysUntilShipment) {
      const shipDate = formatISO(addDays(order.createdAt, daysUntilShipment), { representation: 'date' });
      await setOrderShipDate(user, order.id, shipDate);
    }
    await backdateOrder(context, order.id);
  }
}
