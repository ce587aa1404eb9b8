import {
  calculateOrderCharges,
  isChargeableAmount,
  MAX_CHARGE_CENTS,
  MIN_CHARGE_CENTS,
  type Order,
  type SubmitOrderRequest,
} from '@patiowright/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { getDesignRowForUpdate } from '../designs/designQueries';
import { ApiError } from '../http/ApiError';
import { getQuoteRow } from '../quotes/quoteQueries';
import type { QuoteRow } from '../quotes/schema';
import { requireEntitlement } from '../subscriptions/subscriptions';
import { getTeamRow, lockTeamRow } from '../teams/teams';
import { getUserRow } from '../users/users';
import { enqueueSubmissionEmails } from './orderEmails';
import { getOrder } from './orderQueries';
import { orderEvents, orders, type Buyer } from './schema';

async function findActiveOrderId({ database }: ServerContext, quoteId: string): Promise<string | undefined> {
  const [order] = await database
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.quoteId, quoteId), ne(orders.status, 'cancelled')));
  return order?.id;
}

function requireOrderableQuote({ clock }: ServerContext, quote: QuoteRow): void {
  if (quote.expiresAt <= clock.getCurrentTime()) {
    throw new ApiError({ code: 'quoteExpired' }, `Quote has expired: quoteId=${quote.id}`);
  }
  const { depositCents } = calculateOrderCharges(quote.snapshot.price);
  if (!isChargeableAmount(depositCents)) {
    const message = `depositCents must be between ${MIN_CHARGE_CENTS} and ${MAX_CHARGE_CENTS}, received ${depositCents}`;
    throw new ApiError({ code: 'depositOutOfRange' }, message);
  }
}

async function getBuyer(context: ServerContext, caller: Caller): Promise<Buyer> {
  const user = await getUserRow(context, caller.userId);
  const team = await getTeamRow(context, caller.teamId);
  return { name: user.displayName, email: user.email, teamName: team.name };
}

async function insertOrder(
  transaction: ServerContext,
  caller: Caller,
  { quote, ...fields }: SubmitOrderRequest & { quote: QuoteRow },
): Promise<void> {
  const { teamId, designId, version, snapshot } = quote;
  const submission = { status: 'submitted', createdAt: transaction.clock.getCurrentTime() } as const;
  const buyer = await getBuyer(transaction, caller);
  const [order] = await transaction.database
    .insert(orders)
    .values({ ...fields, ...submission, teamId, designId, version, clientId: snapshot.client?.id, snapshot, buyer })
    .returning();
  await transaction.database.insert(orderEvents).values({ orderId: order.id, ...submission });
  await enqueueSubmissionEmails(transaction, caller, order);
}

function ensureOrder(context: ServerContext, caller: Caller, input: SubmitOrderRequest): Promise<string> {
  return runInTransaction(context, async transaction => {
    await lockTeamRow(transaction, caller.teamId);
    const isRepeatedRequest = (await transaction.database.$count(orders, eq(orders.id, input.id))) > 0;
    if (isRepeatedRequest) {
      return input.id;
    }
    await requireEntitlement(transaction, caller.teamId, 'orders');
    const quote = await getQuoteRow(transaction, caller, input.quoteId);
    const activeOrderId = await findActiveOrderId(transaction, quote.id);
    if (activeOrderId) {
      return activeOrderId;
    }
    requireOrderableQuote(transaction, quote);
    // A concurrent deletion of the design either finishes first or sees this order.
    await getDesignRowForUpdate(transaction, caller, quote.designId);
    await insertOrder(transaction, caller, { ...input, quote });
    return input.id;
  });
}

/** Returns a new order, or the quote's active order if it has one. */
export async function submitOrder(context: ServerContext, caller: Caller, input: SubmitOrderRequest): Promise<Order> {
  const orderId = await ensureOrder(context, caller, input);
  return getOrder(context, caller, orderId);
}
