import type { Request, Response } from 'express';
import { getCookieOptions, readCookie } from '../web/cookies';

const NOTICE_COOKIE_NAME = 'officeNotice';

export type OfficeNotice = { tone: 'success' | 'warning'; message: string };

const NOTICES = {
  orderAdvanced: { tone: 'success', message: 'Status updated. The buyer sees it in the app.' },
  orderCancelled: { tone: 'success', message: 'Order canceled. The buyer gets an email.' },
  orderChanged: { tone: 'warning', message: 'This order had already changed. Here’s where it stands now.' },
  balanceRecorded: { tone: 'success', message: 'Balance recorded. This order is paid in full.' },
  refundRecorded: { tone: 'success', message: 'Refund recorded.' },
  shipDateSaved: { tone: 'success', message: 'Ship date saved.' },
  priceSaved: { tone: 'success', message: 'Price saved. It applies to new quotes.' },
  productAdded: { tone: 'success', message: 'Added to the catalog. It’s available in the app.' },
  productDiscontinued: { tone: 'success', message: 'Discontinued. It’s no longer offered in the app.' },
  productReinstated: { tone: 'success', message: 'Reinstated. It’s available in the app again.' },
  reportHandled: { tone: 'success', message: 'Report marked as handled.' },
} satisfies Record<string, OfficeNotice>;

export type NoticeId = keyof typeof NOTICES;

/** Ends a form post, so that a reload does not repeat it. The next page shows the notice once. */
export function redirectWithNotice(response: Response, path: string, noticeId: NoticeId): void {
  response.cookie(NOTICE_COOKIE_NAME, noticeId, getCookieOptions(response.req)).redirect(303, path);
}

export function consumeNotice(request: Request, response: Response): OfficeNotice | undefined {
  const noticeId = readCookie(request, NOTICE_COOKIE_NAME);
  if (!noticeId) {
    return undefined;
  }
  response.clearCookie(NOTICE_COOKIE_NAME, getCookieOptions(request));
  return new Map<string, OfficeNotice>(Object.entries(NOTICES)).get(noticeId);
}
