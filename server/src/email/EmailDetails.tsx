import { BRAND_COLORS } from '@patiowright/core';
import type { CSSProperties } from 'react';
import type { EmailDetail } from './types';

export function EmailDetails({ details }: { details: EmailDetail[] }) {
  return details.map(({ label, text }) => (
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
    </div>
  ));
}

const styles = {
  detail: { marginTop: 16, paddingTop: 16, borderTop: `1px solid ${BRAND_COLORS.border}` },
  detailLabel: { margin: 0, color: BRAND_COLORS.textSecondary, fontSize: 13, fontWeight: 600 },
  detailText: { margin: '4px 0 0', fontSize: 15, lineHeight: '22px', whiteSpace: 'pre-line' },
  detailList: { margin: '4px 0 0', paddingLeft: 20, fontSize: 15, lineHeight: '22px' },
} satisfies Record<string, CSSProperties>;
