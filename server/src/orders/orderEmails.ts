import {
  buildOrderPageUrl,
  calculateOrderCharges,
  formatMoney,
  isDeliveryIncluded,
  listQuoteWarnings,
} from '@patiowright/core';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { enqueueEmail } from '../email/enqueueEmail';
import { buildOrderPath } from '../office/paths';
import { getManufacturer } from './manufacturer';
import type { OrderRow } from './schema';

function describeOrder({ snapshot, shippingAddress, note }: OrderRow): string[] {
  const { manufacturerTotalCents, depositCents } = calculateOrderCharges(snapshot.price);
  const warnings = listQuoteWarnings(snapshot).map(warning => `• ${warning}`);
  return [
    `Manufacturer total: ${formatMoney(manufacturerTotalCents)}\nDeposit: ${formatMoney(depositCents)}`,
    ['Ship to:', shippingAddress.name, shippingAddress.address, shippingAddress.phone].join('\n'),
    ...(isDeliveryIncluded(snapshot) ? [] : ['Delivery is not included in this order.']),
    ...(note ? [`Note: ${note}`] : []),
    ...(warnings.length > 0 ? [['Open design warnings:', ...warnings].join('\n')] : []),
  ];
}

function formatContactFooter({ config }: ServerContext): string {
  const { name, email, phone } = getManufacturer(config);
  return `For questions or changes, contact ${name} at ${phone} or ${email}.`;
}

export async function enqueueSubmissionEmails(
  transaction: ServerContext,
  { origin, teamId }: Caller,
  order: OrderRow,
): Promise<void> {
  const { id: orderId, number, buyer, snapshot, version } = order;
  const designTitle = `“${snapshot.designName}”, version ${version}`;
  const details = describeOrder(order);

  await enqueueEmail(transaction, transaction.config.MANUFACTURER_EMAIL, {
    subject: `New order ${number}: ${snapshot.designName}`,
    heading: `New order ${number}`,
    paragraphs: [`${buyer.teamName} (${buyer.email}) ordered ${designTitle}.`, ...details],
    action: { label: 'Open the order and its plans', url: `${origin}${buildOrderPath(orderId)}` },
    footer: 'This address receives every new Patiowright order. Production waits for the deposit.',
  });
  await enqueueEmail(transaction, buyer.email, {
    subject: `We received order ${number}: ${snapshot.designName}`,
    heading: `We received order ${number}`,
    paragraphs: [`Thank you for ordering ${designTitle}. Pay the deposit in the app to start production.`, ...details],
    action: { label: 'View your order', url: buildOrderPageUrl(origin, { teamId, orderId }) },
    footer: formatContactFooter(transaction),
  });
}

export function enqueueCancellationEmail(
  transaction: ServerContext,
  order: OrderRow,
  note: string | null,
): Promise<void> {
  return enqueueEmail(transaction, order.buyer.email, {
    subject: `Order ${order.number} was canceled`,
    heading: `Order ${order.number} was canceled`,
    paragraphs: [
      `Your order for “${order.snapshot.designName}” was canceled.`,
      ...(note ? [note] : []),
      'If you paid the deposit, it goes back to the card or account that you used. That can take up to 10 business days.',
    ],
    footer: formatContactFooter(transaction),
  });
}
