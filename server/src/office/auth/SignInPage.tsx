import type { PropsWithChildren } from 'react';
import { PageLayout } from '../../web/PageLayout';

export function SignInPage({ children }: PropsWithChildren) {
  return (
    <PageLayout title="Back office" stylesheet="office.css">
      <h1>Back office</h1>
      <p className="secondary">Sign in to manage orders and the catalog.</p>
      {children}
      <p className="caption">Codes go only to staff addresses. If none arrives, ask your administrator for access.</p>
    </PageLayout>
  );
}
