import { subHours } from 'date-fns/subHours';
import { and, eq, lt, notExists } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { companyProfiles } from '../companyProfiles/schema';
import type { ServerContext } from '../context';
import { designVersions } from '../designs/schema';
import { quotePdfs } from '../documents/schema';
import { quotes } from '../quotes/schema';
import { renders } from '../renders/schema';
import { contentReports } from '../reports/schema';
import { media } from './schema';

// A file is stored before the row that refers to it.
const MIN_ORPHAN_AGE_HOURS = 1;

/** Every column that holds a media id. */
export const MEDIA_REFERENCES: PgColumn[] = [
  contentReports.imageMediaId,
  companyProfiles.logoMediaId,
  designVersions.thumbnailMediaId,
  quotePdfs.mediaId,
  quotes.logoMediaId,
  renders.compositeMediaId,
  renders.photoMediaId,
  renders.resultMediaId,
];

export async function deleteOrphanedMedia({ database, clock }: ServerContext): Promise<void> {
  const hasMinimumAge = lt(media.createdAt, subHours(clock.getCurrentTime(), MIN_ORPHAN_AGE_HOURS));
  const isUnreferenced = and(
    ...MEDIA_REFERENCES.map(column => notExists(database.select().from(column.table).where(eq(column, media.id)))),
  );
  await database.delete(media).where(and(hasMinimumAge, isUnreferenced));
}
