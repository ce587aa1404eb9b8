import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CSSProperties } from 'react';
import { STATIC_DIRECTORY } from '../paths';

// Mail clients draw no SVG, and many block remote images.
const LOGO_DATA_URL = `data:image/png;base64,${readFileSync(join(STATIC_DIRECTORY, 'logo.png'), 'base64')}`;
const LOGO_SIZE_PX = 32;

export function EmailHeader() {
  return (
    <p style={styles.header}>
      <img src={LOGO_DATA_URL} alt="" width={LOGO_SIZE_PX} height={LOGO_SIZE_PX} style={styles.logo} />
      Patiowright
    </p>
  );
}

const styles = {
  header: { margin: '0 4px 16px', fontSize: 20, fontWeight: 700, lineHeight: `${LOGO_SIZE_PX}px` },
  logo: { marginRight: 10, verticalAlign: 'top' },
} satisfies Record<string, CSSProperties>;
