import { renderToStaticMarkup } from 'react-dom/server';
import type { EmailMessage } from '../integrations/mailer/types';
import { EmailLayout } from './EmailLayout';
import type { EmailContent } from './types';

function renderText({ heading, paragraphs, amounts = [], details = [], code, action, footer }: EmailContent): string {
  const amountsText = amounts.map(({ label, text }) => `${label}: ${text}`).join('\n');
  const detailTexts = details.map(({ label, text }) => `${label}:\n${text}`);
  const actionText = action && `${action.label}: ${action.url}`;
  return [heading, ...paragraphs, amountsText, ...detailTexts, code, actionText, footer].filter(Boolean).join('\n\n');
}

export function renderEmail(to: string, content: EmailContent): EmailMessage {
  const html = `<!doctype html>${renderToStaticMarkup(<EmailLayout {...content} />)}`;
  return { to, subject: content.subject, text: renderText(content), html };
}
