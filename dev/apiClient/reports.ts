import type { AskReportRequest } from '@patiowright/core';
import type { ApiUser } from './users';

/** Returns the report's id. */
export async function reportAskReply(user: ApiUser, overrides: Partial<AskReportRequest> = {}): Promise<string> {
  const report: AskReportRequest = {
    id: crypto.randomUUID(),
    reason: 'incorrect',
    comment: null,
    requestText: 'Put a refrigerator at the left end',
    replyText: 'Added a refrigerator to the right section.',
    ...overrides,
  };
  await user.requestJson('POST', '/v1/ask/reports', report);
  return report.id;
}
