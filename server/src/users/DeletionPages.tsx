import type { PropsWithChildren } from 'react';
import { MessagePage } from '../web/MessagePage';
import { Notice } from '../web/Notice';
import { PageLayout } from '../web/PageLayout';

function SubscriptionNotice() {
  return (
    <Notice tone="warning">
      <strong>Paying for Pro or Pro+?</strong> Deleting an account doesn’t cancel the subscription. Cancel it in the App
      Store or Google Play.
    </Notice>
  );
}

export function DeletionFormPage({ children }: PropsWithChildren) {
  return (
    <PageLayout title="Delete your account">
      <h1>Delete your account</h1>
      <p className="secondary">This takes effect at once and can’t be undone.</p>
      <ul className="bullets">
        <li>Your name and email address are deleted.</li>
        <li>So are the designs, clients and quotes of any team in which you’re the only member.</li>
        <li>Orders you’ve submitted stay with the manufacturer.</li>
      </ul>
      <SubscriptionNotice />
      {children}
    </PageLayout>
  );
}

export function AccountDeletedPage({ email }: { email: string }) {
  const message = (
    <>
      We deleted the account for <strong>{email}</strong>. To remove what the app saved on your phone, uninstall it.
    </>
  );
  return (
    <MessagePage icon="check" title="Account deleted" message={message}>
      <SubscriptionNotice />
    </MessagePage>
  );
}

export function AccountNotFoundPage({ email }: { email: string }) {
  const message = (
    <>
      There’s no Patiowright account for <strong>{email}</strong>, so there was nothing to delete.
    </>
  );
  return <MessagePage icon="search" title="No account found" message={message} />;
}
