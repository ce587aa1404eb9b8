import type { Response } from 'express';
import type { ReactElement } from 'react';
import type { ServerContext } from '../context';
import { getPublicOrigin } from '../http/request';
import { createImageUrl } from '../media/mediaUrls';
import { sendPage } from '../web/sendPage';
import { getStaffEmail } from './auth/staffMiddleware';
import { consumeNotice } from './notices';
import { OfficePageContext } from './pageContext';
import { countReports } from './reports/reportReview';

export async function sendOfficePage(context: ServerContext, response: Response, page: ReactElement): Promise<void> {
  const request = response.req;
  const values = {
    staffEmail: getStaffEmail(request),
    timeZone: context.config.STAFF_TIME_ZONE,
    openReportCount: await countReports(context, 'open'),
    notice: consumeNotice(request, response),
    getImageUrl: (mediaId: string) => createImageUrl(context, getPublicOrigin(context.config, request), mediaId),
  };
  sendPage(response, <OfficePageContext value={values}>{page}</OfficePageContext>);
}
