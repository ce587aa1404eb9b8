import { buildOrderDeepLink, LINK_PAGE_PATH, orderLinkSchema } from '@patiowright/core';
import type { Router } from 'express';
import { renderToStaticMarkup } from 'react-dom/server';
import { EmailLayout } from '../email/EmailLayout';

/** The page is public, so it shows nothing of the order and does not reveal whether it exists. */
export function registerOrderLinkPageRoutes(router: Router): void {
  router.get(`${LINK_PAGE_PATH}/teams/:teamId/orders/:orderId`, (request, response) => {
    const page = (
      <EmailLayout
        subject="Your order · Patiowright"
        heading="Continue in the app"
        paragraphs={['Your order’s status, deposit and documents are in the Patiowright app.']}
        action={{ label: 'Open Patiowright', url: buildOrderDeepLink(orderLinkSchema.parse(request.params)) }}
        footer="Open this page on the phone or tablet where the app is installed."
      />
    );
    response.send(`<!doctype html>${renderToStaticMarkup(page)}`);
  });
}
