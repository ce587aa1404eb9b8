import type { ReportReason } from '@patiowright/core';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../db/columns';
import { media } from '../media/schema';
import { users } from '../users/schema';

/** Each row holds the reported content itself, because an Ask reply is not stored and a render can be deleted. */
export const contentReports = pgTable(
  'content_reports',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<'ask' | 'render'>().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    comment: text(),
    requestText: text(),
    replyText: text(),
    imageMediaId: uuid().references(() => media.id),
    createdAt: timestamptz().notNull(),
    /** Null until staff have reviewed the report. */
    reviewedAt: timestamptz(),
  },
  table => [index().on(table.createdAt), index().on(table.userId), index().on(table.imageMediaId)],
);
