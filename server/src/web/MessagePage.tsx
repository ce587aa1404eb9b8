import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { PageLayout } from './PageLayout';

type MessagePageProps = PropsWithChildren<{ icon: IconName; title: string; message: ReactNode }>;

/** A page that states one result, with an optional action or notice as its children. */
export function MessagePage({ icon, title, message, children }: MessagePageProps) {
  return (
    <PageLayout title={title}>
      <section className="card empty-state">
        <Icon name={icon} />
        <h1>{title}</h1>
        <p className="secondary">{message}</p>
      </section>
      {children}
    </PageLayout>
  );
}
