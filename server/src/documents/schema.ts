import { boolean, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { media } from '../media/schema';
import { quotes } from '../quotes/schema';

export const quotePdfs = pgTable(
  'quote_pdfs',
  {
    quoteId: uuid()
      .primaryKey()
      .references(() => quotes.id, { onDelete: 'cascade' }),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    /** False when the PDF was rendered before the app uploaded the version's thumbnail. */
    hasThumbnail: boolean().notNull(),
  },
  table => [index().on(table.mediaId)],
);
