import type { PropsWithChildren } from 'react';
import { Icon, type IconName } from '../../web/Icon';

type EmptyStateProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <section className="card empty-state">
      <Icon name={icon} />
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {children}
    </section>
  );
}
