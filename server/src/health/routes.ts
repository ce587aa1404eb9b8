import { sql } from 'drizzle-orm';
import type { Router } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';

export function registerHealthRoutes(router: Router, context: ServerContext): void {
  router.get('/health', async (_request, response) => {
    try {
      await context.database.execute(sql`select 1`);
    } catch (error) {
      throw new ApiError({ code: 'serviceUnavailable' }, 'The database is unreachable', { cause: error });
    }
    response.json({ status: 'ok' });
  });
}
