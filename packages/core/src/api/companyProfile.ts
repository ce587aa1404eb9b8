import { z } from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { createOptionalSchema, createTextSchema, emailSchema, phoneSchema } from './text';

export const companyFieldsSchema = z.object({
  name: createOptionalSchema(createTextSchema(MAX_NAME_LENGTH)),
  phone: createOptionalSchema(phoneSchema),
  email: createOptionalSchema(emailSchema),
  website: createOptionalSchema(createTextSchema(MAX_NAME_LENGTH)),
  address: createOptionalSchema(createTextSchema(MAX_ADDRESS_LENGTH)),
  licenseNumber: createOptionalSchema(createTextSchema(MAX_NAME_LENGTH)),
  terms: createOptionalSchema(createTextSchema(MAX_NOTES_LENGTH)),
});

export type CompanyFields = z.infer<typeof companyFieldsSchema>;

/** The letterhead of a contractor's quotes. Every field is null until it is filled in. */
export type CompanyProfile = CompanyFields & { logoUrl: string | null };
