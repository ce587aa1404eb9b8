import type { CreateReportRequest } from '@patiowright/core';
import { secondsInHour } from 'date-fns/constants';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { contentReports } from './schema';

const REPORTS_PER_USER: RateLimit = { name: 'reportsPerUser', maxCount: 20, windowSeconds: secondsInHour };

type ReportedContent =
  { kind: 'ask'; requestText: string; replyText: string } | { kind: 'render'; imageMediaId: string };

export async function createContentReport(
  context: ServerContext,
  { userId }: Caller,
  report: CreateReportRequest & ReportedContent,
): Promise<void> {
  await consumeRateLimit(context, REPORTS_PER_USER, userId);
  await context.database
    .insert(contentReports)
    .values({ ...report, userId, createdAt: context.clock.getCurrentTime() })
    .onConflictDoNothing();
}
