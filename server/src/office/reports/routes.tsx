import type { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { redirectWithNotice } from '../notices';
import { buildReportReviewPath, OFFICE_PATHS } from '../paths';
import { sendOfficePage } from '../sendOfficePage';
import { ReportListPage } from './ReportListPage';
import { listReports, markReportHandled, reportQuerySchema } from './reportReview';

const reportParamsSchema = z.object({ reportId: z.uuid() });

export function registerOfficeReportRoutes(router: Router, context: ServerContext): void {
  router.get(OFFICE_PATHS.reports, async (request, response) => {
    const query = reportQuerySchema.parse(request.query);
    const reportList = await listReports(context, query);
    await sendOfficePage(context, response, <ReportListPage query={query} {...reportList} />);
  });

  router.post(buildReportReviewPath(':reportId'), async (request, response) => {
    await markReportHandled(context, reportParamsSchema.parse(request.params).reportId);
    redirectWithNotice(response, OFFICE_PATHS.reports, 'reportHandled');
  });
}
