import type { Router } from 'express';
import type { ServerContext } from '../context';
import { getCatalog } from './catalog';

export function registerCatalogRoutes(router: Router, context: ServerContext): void {
  router.get('/catalog', async (_request, response) => {
    const catalog = await getCatalog(context);
    // The phone's HTTP cache revalidates with the ETag that Express adds, and an unchanged catalog is a 304.
    response.set('Cache-Control', 'private, no-cache').json(catalog);
  });
}
