import { ORDER_STATUSES, orderNoteSchema } from '@patiowright/core';
import type { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../../server/src/context';
import { orderParamsSchema } from '../../../server/src/orders/params';
import { advanceOrder, cancelOrder, setShipDate } from '../../../server/src/orders/staffOperations';
import { STAFF_TEST_EMAIL } from '../seed/testLogins';

const statusRequestSchema = z.object({ status: z.enum(ORDER_STATUSES), note: orderNoteSchema });
const shipDateRequestSchema = z.object({ shipDate: z.iso.date() });

/** The staff operations without a back-office session, for the seed and for tests of the app. */
export function registerOrderSetupRoutes(router: Router, context: ServerContext): void {
  router.put('/orders/:orderId/status', async (request, response) => {
    const { orderId } = orderParamsSchema.parse(request.params);
    const change = { ...statusRequestSchema.parse(request.body), staffEmail: STAFF_TEST_EMAIL };
    const applyChange = change.status === 'cancelled' ? cancelOrder : advanceOrder;
    await applyChange(context, orderId, change);
    response.sendStatus(204);
  });

  router.put('/orders/:orderId/ship-date', async (request, response) => {
    const { orderId } = orderParamsSchema.parse(request.params);
    await setShipDate(context, orderId, shipDateRequestSchema.parse(request.body).shipDate);
    response.sendStatus(204);
  });
}
