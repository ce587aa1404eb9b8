import type { ServerContext } from '../context';
import { enqueueJob } from '../jobs/enqueueJob';
import { sendEmailJob } from './jobs';
import { renderEmail } from './renderEmail';
import type { EmailContent } from './types';

/** The email is sent only if `transaction` commits. */
export function enqueueEmail(transaction: ServerContext, to: string, content: EmailContent): Promise<void> {
  return enqueueJob(transaction, sendEmailJob, renderEmail(to, content));
}
