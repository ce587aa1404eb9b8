import { z } from 'zod';
import type { DesignSpec } from '../design';
import type { OrderAmounts } from '../orders/amounts';
import { ORDER_STATUSES, type DepositState, type OrderStatus } from '../orders/status';
import { MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { pageQuerySchema } from './pagination';
import { createNameSchema, createOptionalSchema, createTextSchema, phoneSchema } from './text';

const MAX_DEVICE_TOKEN_LENGTH = 512;

export const orderNoteSchema = createOptionalSchema(createTextSchema(MAX_NOTES_LENGTH));

export const orderFieldsSchema = z.object({
  shippingAddress: z.object({
    name: createNameSchema('Enter who receives the delivery.'),
    address: createTextSchema(MAX_ADDRESS_LENGTH).min(1, 'Enter the shipping address.'),
    phone: phoneSchema,
  }),
  note: orderNoteSchema,
});

/** The app generates `id`, so a repeated request returns the order that the first one created. */
export const submitOrderRequestSchema = orderFieldsSchema.extend({ id: z.uuid(), quoteId: z.uuid() });

const orderFilterSchema = z
  .object({ status: z.enum(ORDER_STATUSES), clientId: z.uuid(), designId: z.uuid() })
  .partial();

export const orderListQuerySchema = pageQuerySchema.extend(orderFilterSchema.shape);

export const deviceTokenRequestSchema = z.object({ token: createTextSchema(MAX_DEVICE_TOKEN_LENGTH).min(1) });

export type OrderFields = z.infer<typeof orderFieldsSchema>;
export type ShippingAddress = OrderFields['shippingAddress'];
export type SubmitOrderRequest = z.infer<typeof submitOrderRequestSchema>;
export type OrderFilter = z.infer<typeof orderFilterSchema>;
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export type OrderEvent = { status: OrderStatus; at: string; note: string | null };
export type Manufacturer = { name: string; email: string; phone: string };

/** Holds nothing that reveals cost or markup, since a client may be looking at a list of these. */
export type OrderSummary = {
  /** Differs from the request's `id` when the quote already had an active order. */
  id: string;
  /** Sequential across all teams. */
  number: number;
  status: OrderStatus;
  depositState: DepositState;
  quoteId: string;
  designId: string;
  designName: string;
  version: number;
  spec: DesignSpec;
  thumbnailUrl: string | null;
  clientName: string | null;
  /** The total of the client's quote. */
  totalCents: number;
  /** A calendar date, `2027-02-05`. */
  estimatedShipDate: string | null;
  createdAt: string;
};

export type Order = OrderSummary &
  OrderFields & {
    /** Oldest first. */
    events: OrderEvent[];
    amounts: OrderAmounts;
    /** Present for a cancelled order whose balance had been paid. */
    balanceRefund?: { amountCents: number; isRefunded: boolean };
    isDeliveryIncluded: boolean;
    manufacturer: Manufacturer;
  };

export type Checkout = { checkoutUrl: string };
