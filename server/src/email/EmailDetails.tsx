import { BRAND_COLORS } from '@patiowright/core';
import type { CSSProperties } from 'react';
import type { EmailDetail } from './types';

/** A table, because many mail clients have no flex layout. */
export function EmailAmounts({ amounts }: { amounts: EmailDetail[] }) {
  return (
    <table style={styles.amounts}>
      <tbody>
        {amounts.map(({ label, text }) => (
          <tr key={label}>
            <th scope="row" style={styles.amountLabel}>
              {label}
            </th>
            <td style={styles.amount}>{text}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function EmailDetails({ details }: { details: EmailDetail[] }) {
  return details.map(({ label, text }) => (
    <div key={label} style={styles.detail}>
      <h2 style={styles.detailLabel}>{label}</h2>
      <p style={styles.detailText}>{text}</p>
    </div>
  ));
}

const styles = {
  amounts: {
    width: '100%',
    marginTop: 20,
    padding: '10px 14px',
    borderRadius: 14,
    backgroundColor: BRAND_COLORS.background,
    lineHeight: '28px',
  },
  amountLabel: { color: BRAND_COLORS.textSecondary, fontSize: 15, fontWeight: 400, textAlign: 'left' },
  amount: { fontSize: 17, fontWeight: 700, textAlign: 'right' },
  detail: { marginTop: 16, paddingTop: 16, borderTop: `1px solid ${BRAND_COLORS.border}` },
  detailLabel: { margin: 0, color: BRAND_COLORS.textSecondary, fontSize: 13, fontWeight: 600 },
  detailText: { margin: '4px 0 0', fontSize: 15, lineHeight: '22px', whiteSpace: 'pre-line' },
} satisfies Record<string, CSSProperties>;
