import { buildOrderDeepLink, LINK_PAGE_PATH, orderLinkSchema, type OrderLink } from '@patiowright/core';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { handleUnknownRoute } from '../http/errorHandler';
import { ButtonLink } from '../web/ButtonLink';
import { MessagePage } from '../web/MessagePage';
import { createPageErrorHandler } from '../web/pageErrors';
import { sendPage } from '../web/sendPage';

/** The page is public, so it shows nothing of the order and does not reveal whether it exists. */
function OrderLinkPage({ link }: { link: OrderLink }) {
  return (
    <MessagePage
      icon="box"
      title="Track your order"
      message="Its status, deposit and documents are in the Patiowright app."
    >
      <ButtonLink href={buildOrderDeepLink(link)} label="Open Patiowright" variant="primary" />
      <p className="caption">Open this page on the phone or tablet where the app is installed.</p>
    </MessagePage>
  );
}

export function registerOrderLinkPageRoutes(router: Router, context: ServerContext): void {
  router.get(`${LINK_PAGE_PATH}/teams/:teamId/orders/:orderId`, (request, response) => {
    sendPage(response, <OrderLinkPage link={orderLinkSchema.parse(request.params)} />);
  });

  router.use(LINK_PAGE_PATH, handleUnknownRoute, createPageErrorHandler(context));
}
