import { BRAND_COLORS } from '@patiowright/core';
import type { CSSProperties } from 'react';
import { EmailAmounts } from './EmailAmounts';
import { EmailDetails } from './EmailDetails';
import { EmailFooter } from './EmailFooter';
import { EmailHeader } from './EmailHeader';
import type { EmailContent } from './types';

export function EmailLayout({ content }: { content: EmailContent }) {
  const { subject, heading, paragraphs, amounts, details, code, action, contact, footer } = content;
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={styles.body}>
        <div style={styles.column}>
          <EmailHeader />
          <div style={styles.card}>
            <h1 style={styles.heading}>{heading}</h1>
            {paragraphs.map((paragraph, index) => (
              <p key={index} style={styles.paragraph}>
                {paragraph}
              </p>
            ))}
            {amounts && <EmailAmounts amounts={amounts} />}
            {code && <p style={styles.code}>{code}</p>}
            {action && (
              <a href={action.url} style={styles.button}>
                {action.label}
              </a>
            )}
            {details && <EmailDetails details={details} />}
          </div>
          <EmailFooter contact={contact} footer={footer} />
        </div>
      </body>
    </html>
  );
}

// Many mail clients drop style sheets and web fonts, so the styles are inline and the fonts are the system's.
const styles = {
  body: {
    margin: 0,
    padding: '24px 16px 32px',
    backgroundColor: BRAND_COLORS.background,
    color: BRAND_COLORS.text,
    fontFamily: 'Inter, -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    overflowWrap: 'break-word',
    textWrap: 'pretty',
  },
  column: { maxWidth: 480, margin: '0 auto' },
  card: {
    padding: 24,
    border: `1px solid ${BRAND_COLORS.border}`,
    borderRadius: 18,
    backgroundColor: BRAND_COLORS.surface,
  },
  heading: { margin: 0, fontSize: 22, lineHeight: '27px' },
  paragraph: { margin: '12px 0 0', fontSize: 15, lineHeight: '22px', whiteSpace: 'pre-line' },
  code: {
    margin: '24px 0 0',
    padding: '16px 0',
    borderRadius: 14,
    backgroundColor: BRAND_COLORS.primaryContainer,
    color: BRAND_COLORS.onPrimaryContainer,
    fontSize: 32,
    fontWeight: 700,
    letterSpacing: 8,
    textAlign: 'center',
  },
  button: {
    display: 'block',
    margin: '16px 0 24px',
    padding: 16,
    borderRadius: 14,
    backgroundColor: BRAND_COLORS.primary,
    color: BRAND_COLORS.onPrimary,
    fontSize: 15,
    fontWeight: 600,
    textAlign: 'center',
    textDecoration: 'none',
  },
} satisfies Record<string, CSSProperties>;
