import { renderToStaticMarkup } from 'react-dom/server';
import type { EmailMessage } from '../integrations/mailer/types';
import { formatContactPrompt } from './EmailFooter';
import { EmailLayout } from './EmailLayout';
import type { EmailContent, EmailDetail, EmailLink } from './types';

function formatLink({ label, url }: EmailLink): string {
  return `${label}: ${url}`;
}

function formatDetail({ label, text, links = [] }: EmailDetail): string {
  const lines = Array.isArray(text) ? text.map(item => `• ${item}`) : [text];
  return [`${label}:`, ...lines, ...links.map(formatLink)].join('\n');
}

function renderText(content: EmailContent): string {
  const { heading, paragraphs, amounts = [], details = [], code, action, contact, footer } = content;
  const amountsText = amounts.map(({ label, text }) => `${label}: ${text}`).join('\n');
  const detailTexts = details.map(formatDetail);
  const actionText = action && formatLink(action);
  const contactText = contact && `${formatContactPrompt(contact)}\n${contact.phone} · ${contact.email}`;
  const blocks = [heading, ...paragraphs, amountsText, ...detailTexts, code, actionText, contactText, footer];
  return blocks.filter(Boolean).join('\n\n');
}

export function renderEmail(to: string, content: EmailContent): EmailMessage {
  const html = `<!doctype html>${renderToStaticMarkup(<EmailLayout content={content} />)}`;
  return { to, subject: content.subject, text: renderText(content), html };
}
