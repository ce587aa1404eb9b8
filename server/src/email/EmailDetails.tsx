import { BRAND_COLORS } from '@patiowright/core';
import type { CSSProperties } from 'react';
import type { EmailDetail } from './types';

export function EmailDetails({ details }: { details: EmailDetail[] }) {
  return details.map(({ label, text, links }) => (
    <div key={label} style={styles.detail}>
      <h2 style={styles.detailLabel}>{label}</h2>
      {Array.isArray(text) ? (
        <ul style={styles.detailList}>
          {text.map(item => (
            <li key={item}>{item}</li>
          ))}
        </ul>
      ) : (
        <p style={styles.detailText}>{text}</p>
      )}
      {links?.map(link => (
        <a key={link.label} href={link.url} style={styles.link}>
          {link.label}
        </a>
      ))}
    </div>
  ));
}

const styles = {
  detail: { marginTop: 16, paddingTop: 16, borderTop: `1px solid ${BRAND_COLORS.border}` },
  detailLabel: { margin: 0, color: BRAND_COLORS.textSecondary, fontSize: 13, fontWeight: 600 },
  detailText: { margin: '4px 0 0', fontSize: 15, lineHeight: '22px', whiteSpace: 'pre-line' },
  detailList: { margin: '4px 0 0', paddingLeft: 20, fontSize: 15, lineHeight: '22px' },
  link: {
    display: 'inline-block',
    margin: '12px 8px 0 0',
    padding: '12px 14px',
    borderRadius: 14,
    backgroundColor: BRAND_COLORS.primary,
    color: BRAND_COLORS.onPrimary,
    fontSize: 15,
    fontWeight: 600,
    lineHeight: '22px',
    textDecoration: 'none',
  },
} satisfies Record<string, CSSProperties>;
