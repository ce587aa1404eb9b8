import { BRAND_COLORS } from '@patiowright/core';
import type { CSSProperties } from 'react';
import type { EmailAmount } from './types';

export function EmailAmounts({ amounts }: { amounts: EmailAmount[] }) {
  return (
    <div style={styles.panel}>
      {amounts.map(({ label, text }) => (
        <div key={label} style={styles.cell}>
          <div style={styles.label}>{label}</div>
          <div style={styles.amount}>{text}</div>
        </div>
      ))}
    </div>
  );
}

const styles = {
  panel: { marginTop: 20, padding: '8px 0 8px 16px', borderRadius: 14, backgroundColor: BRAND_COLORS.background },
  // Many mail clients have no flex layout. Inline blocks stack when two do not fit side by side.
  cell: { display: 'inline-block', width: '50%', minWidth: 130, padding: '6px 0' },
  label: { color: BRAND_COLORS.textSecondary, fontSize: 13, lineHeight: '18px' },
  amount: { fontSize: 19, fontWeight: 700, lineHeight: '26px' },
} satisfies Record<string, CSSProperties>;
