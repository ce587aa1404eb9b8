import { BRAND_COLORS, getDialableNumber } from '@patiowright/core';
import type { CSSProperties } from 'react';
import type { EmailContact, EmailContent } from './types';

export function formatContactPrompt({ name }: EmailContact): string {
  return `For questions or changes, contact ${name}:`;
}

export function EmailFooter({ contact, footer }: Pick<EmailContent, 'contact' | 'footer'>) {
  return (
    <>
      {contact && (
        <p style={styles.paragraph}>
          {formatContactPrompt(contact)}
          <br />
          <a href={`tel:${getDialableNumber(contact.phone)}`} style={styles.phoneLink}>
            {contact.phone}
          </a>
          {' · '}
          <a href={`mailto:${contact.email}`} style={styles.emailLink}>
            {contact.email}
          </a>
        </p>
      )}
      <p style={styles.paragraph}>{footer}</p>
    </>
  );
}

const styles = {
  paragraph: { margin: '16px 4px 0', color: BRAND_COLORS.textSecondary, fontSize: 13, lineHeight: '20px' },
  phoneLink: { color: BRAND_COLORS.text, whiteSpace: 'nowrap' },
  emailLink: { color: BRAND_COLORS.text },
} satisfies Record<string, CSSProperties>;
