import type { PropsWithChildren } from 'react';
import { ButtonLink } from '../web/ButtonLink';
import { EmailAddressLine } from '../web/EmailAddress';
import { MessagePage } from '../web/MessagePage';
import { Notice } from '../web/Notice';
import { PageLayout } from '../web/PageLayout';
import { PAGE_PATHS } from '../web/paths';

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
        <li>Your profile and sign-in are deleted.</li>
        <li>So are the designs, clients and quotes of any team in which you’re the only member.</li>
        <li>Orders you’ve submitted stay with the manufacturer, with their contact and delivery details.</li>
      </ul>
      <SubscriptionNotice />
      {children}
    </PageLayout>
  );
}

export function AccountDeletedPage({ email }: { email: string }) {
  const message = (
    <>
      We deleted the account for <EmailAddressLine email={email} />
    </>
  );
  return (
    <MessagePage icon="check" title="Account deleted" message={message}>
      <SubscriptionNotice />
      <p className="caption">To remove what the app saved on your phone, uninstall it.</p>
    </MessagePage>
  );
}

export function AccountNotFoundPage({ email }: { email: string }) {
  const message = (
    <>
      Nothing was deleted, because there’s no Patiowright account for <EmailAddressLine email={email} />
    </>
  );
  return (
    <MessagePage icon="search" title="No account found" message={message}>
      <ButtonLink href={PAGE_PATHS.accountDeletion} label="Try another email" />
    </MessagePage>
  );
}
