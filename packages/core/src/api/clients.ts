import { z } from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { createNameSchema, createOptionalSchema, createTextSchema, emailSchema, phoneSchema } from './text';

export const clientFieldsSchema = z.object({
  name: createNameSchema('Enter the client’s name.'),
  phone: createOptionalSchema(phoneSchema),
  email: createOptionalSchema(emailSchema),
  siteAddress: createOptionalSchema(createTextSchema(MAX_ADDRESS_LENGTH)),
  notes: createOptionalSchema(createTextSchema(MAX_NOTES_LENGTH)),
});

/** With an `id`, a repeated request returns the client that the first one created. */
export const createClientRequestSchema = clientFieldsSchema.extend({ id: z.uuid().optional() });

/** A missing field keeps its value; a blank or null one is cleared. */
export const updateClientRequestSchema = clientFieldsSchema.partial();

export type ClientFields = z.infer<typeof clientFieldsSchema>;
export type CreateClientRequest = z.infer<typeof createClientRequestSchema>;
export type UpdateClientRequest = z.infer<typeof updateClientRequestSchema>;

export type Client = ClientFields & { id: string; designCount: number; createdAt: string; updatedAt: string };
