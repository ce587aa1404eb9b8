import type { PropsWithChildren } from 'react';
import { Icon } from './Icon';

const ICON_BY_TONE = { neutral: 'info', success: 'check', warning: 'alert', error: 'alert' } as const;

export function Notice({ tone, children }: PropsWithChildren<{ tone: keyof typeof ICON_BY_TONE }>) {
  return (
    <p className={`notice notice-with-icon tone-${tone}`} role={tone === 'error' ? 'alert' : 'note'}>
      <Icon name={ICON_BY_TONE[tone]} />
      <span>{children}</span>
    </p>
  );
}
