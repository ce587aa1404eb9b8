import {
  buildOrderPageUrl,
  calculateOrderCharges,
  formatMoney,
  formatPercent,
  isDeliveryIncluded,
  listQuoteWarnings,
} from '@patiowright/core';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { enqueueEmail } from '../email/enqueueEmail';
import type { EmailAmount, EmailContent, EmailDetail } from '../email/types';
import { buildOrderPath } from '../office/paths';
import { describeDepositRefund } from './describeDepositRefund';
import type { OrderRecord } from './orderRecords';
import { getManufacturer } from './manufacturer';
import type { OrderRow } from './schema';

function describeOrder({ snapshot, shippingAddress, note }: OrderRow): {
  amounts: EmailAmount[];
  details: EmailDetail[];
} {
  const { manufacturerTotalCents, depositCents } = calculateOrderCharges(snapshot.price);
  const amounts = [
    { label: 'Manufacturer total', text: formatMoney(manufacturerTotalCents) },
    { label: 'Deposit', text: formatMoney(depositCents) },
  ];
  const details = [
    { label: 'Ship to', text: [shippingAddress.name, shippingAddress.address, shippingAddress.phone].join('\n') },
    { label: 'Delivery', text: isDeliveryIncluded(snapshot) ? '' : 'Not included in this order.' },
    { label: 'Note', text: note ?? '' },
    { label: 'Open design warnings', text: listQuoteWarnings(snapshot) },
  ];
  return { amounts, details: details.filter(detail => detail.text.length > 0) };
}

/** For the buyer only, because the quote's total is the client's price. */
function describeDeposit({ snapshot: { price, settings } }: OrderRow): string {
  if (calculateOrderCharges(price).isDepositCapped) {
    return 'Your quote’s deposit is more than the manufacturer is owed, so you pay only their total.';
  }
  const basis = settings.fixedDepositCents
    ? 'the amount set in your quote'
    : `${formatPercent(settings.depositPct)} of your quote’s ${formatMoney(price.totals.totalCents)} total`;
  return `The deposit is ${basis}, and counts toward the manufacturer total.`;
}

function buildBuyerFooter({ config }: ServerContext): Pick<EmailContent, 'contact' | 'footer'> {
  return { contact: getManufacturer(config), footer: 'You’re getting this email because you submitted this order.' };
}

export async function enqueueSubmissionEmails(
  transaction: ServerContext,
  { origin, teamId }: Caller,
  order: OrderRow,
): Promise<void> {
  const { id: orderId, number, buyer, snapshot, version } = order;
  const designTitle = `“${snapshot.designName}”, version ${version}`;
  const { amounts, details } = describeOrder(order);

  await enqueueEmail(transaction, transaction.config.MANUFACTURER_EMAIL, {
    subject: `New order ${number}: ${snapshot.designName}`,
    heading: `New order ${number}`,
    paragraphs: [
      `${buyer.teamName} ordered ${designTitle}.`,
      'The deposit is set by their quote, and counts toward the manufacturer total.',
    ],
    amounts,
    details: [{ label: 'Buyer', text: [buyer.name, buyer.email].filter(Boolean).join('\n') }, ...details],
    action: { label: 'Open the order', url: `${origin}${buildOrderPath(orderId)}` },
    footer: 'This address receives every new Patiowright order. Production waits for the deposit.',
  });
  await enqueueEmail(transaction, buyer.email, {
    subject: `We received order ${number}: ${snapshot.designName}`,
    heading: `We received order ${number}`,
    paragraphs: [
      `Thank you for ordering ${designTitle}. Pay the deposit in the app to start production.`,
      describeDeposit(order),
    ],
    amounts,
    details,
    action: { label: 'View your order', url: buildOrderPageUrl(origin, { teamId, orderId }) },
    ...buildBuyerFooter(transaction),
  });
}

export function enqueueCancellationEmail(
  transaction: ServerContext,
  order: OrderRecord,
  note: string | null,
): Promise<void> {
  const balanceRefund = `The manufacturer returns your ${formatMoney(order.balanceReceivedCents)} balance separately.`;
  return enqueueEmail(transaction, order.buyer.email, {
    subject: `Order ${order.number} was canceled`,
    heading: `Order ${order.number} was canceled`,
    paragraphs: [
      `Your order for “${order.snapshot.designName}” was canceled.`,
      describeDepositRefund(order),
      ...(order.balanceReceivedCents > 0 ? [balanceRefund] : []),
    ],
    details: note ? [{ label: 'Note from the manufacturer', text: note }] : [],
    ...buildBuyerFooter(transaction),
  });
}
