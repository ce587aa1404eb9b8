import { and, desc, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { contentReports } from '../../reports/schema';
import { users } from '../../users/schema';
import { getPageRange, PAGE_SIZE, pageNumberSchema, type PageRange } from '../pageRange';

export const REPORT_STATUSES = ['open', 'handled'] as const;

const STATUS_CONDITIONS = { open: isNull(contentReports.reviewedAt), handled: isNotNull(contentReports.reviewedAt) };

export const reportQuerySchema = z.object({ status: z.enum(REPORT_STATUSES).default('open'), page: pageNumberSchema });

export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportStatus = ReportQuery['status'];
export type ContentReport = typeof contentReports.$inferSelect & { reporterEmail: string };
export type ReportList = { reports: ContentReport[]; counts: Record<ReportStatus, number>; range: PageRange };

export async function countReports({ database }: ServerContext, status: ReportStatus): Promise<number> {
  return database.$count(contentReports, STATUS_CONDITIONS[status]);
}

/** Newest first. */
export async function listReports(context: ServerContext, { status, page }: ReportQuery): Promise<ReportList> {
  const counts = { open: await countReports(context, 'open'), handled: await countReports(context, 'handled') };
  const range = getPageRange(page, counts[status]);
  const reports = await context.database
    .select({ ...getTableColumns(contentReports), reporterEmail: users.email })
    .from(contentReports)
    .innerJoin(users, eq(users.id, contentReports.userId))
    .where(STATUS_CONDITIONS[status])
    .orderBy(desc(contentReports.createdAt), contentReports.id)
    .limit(PAGE_SIZE)
    .offset(range.offset);
  return { reports, counts, range };
}

/** Does nothing to a report that is already handled, or that was deleted with its reporter's account. */
export async function markReportHandled({ database, clock }: ServerContext, reportId: string): Promise<void> {
  await database
    .update(contentReports)
    .set({ reviewedAt: clock.getCurrentTime() })
    .where(and(eq(contentReports.id, reportId), STATUS_CONDITIONS.open));
}
