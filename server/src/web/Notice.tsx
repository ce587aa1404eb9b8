import type { PropsWithChildren } from 'react';

type NoticeProps = PropsWithChildren<{ tone: 'neutral' | 'success' | 'warning' | 'error' }>;

export function Notice({ tone, children }: NoticeProps) {
  return (
    <p className={`notice tone-${tone}`} role={tone === 'error' ? 'alert' : 'note'}>
      {children}
    </p>
  );
}
