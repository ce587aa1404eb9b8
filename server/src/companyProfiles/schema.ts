import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { media } from '../media/schema';
import { createTeamIdColumn } from '../teams/schema';

export const companyProfiles = pgTable(
  'company_profiles',
  {
    teamId: createTeamIdColumn().primaryKey(),
    name: text(),
    phone: text(),
    email: text(),
    website: text(),
    address: text(),
    licenseNumber: text(),
    terms: text(),
    logoMediaId: uuid().references(() => media.id),
  },
  table => [index().on(table.logoMediaId)],
);
