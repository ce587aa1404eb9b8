import { z } from 'zod';

export const quoteParamsSchema = z.object({ quoteId: z.uuid() });
