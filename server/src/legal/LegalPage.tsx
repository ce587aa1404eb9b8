import type { PropsWithChildren } from 'react';
import { Notice } from '../web/Notice';
import { PageLayout } from '../web/PageLayout';

type LegalPageProps = PropsWithChildren<{ title: string; updatedOn: string; summary: string; supportEmail: string }>;

export function LegalPage({ title, updatedOn, summary, supportEmail, children }: LegalPageProps) {
  return (
    <PageLayout title={title} width="article">
      <article className="stack stack-loose">
        <div className="stack stack-tight">
          <h1>{title}</h1>
          <p className="caption">Updated {updatedOn}</p>
        </div>
        <Notice tone="neutral">{summary}</Notice>
        {children}
        <LegalSection title="Contact">
          <p>
            Questions and requests go to <a href={`mailto:${supportEmail}`}>{supportEmail}</a>. When this page changes,
            so does the date at the top.
          </p>
        </LegalSection>
      </article>
    </PageLayout>
  );
}

export function LegalSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section className="stack stack-tight">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A bulleted list in which each key is the bold lead-in of its value. */
export function TopicList({ textByTopic }: { textByTopic: Record<string, string> }) {
  return (
    <ul className="bullets">
      {Object.entries(textByTopic).map(([topic, text]) => (
        <li key={topic}>
          <strong>{topic}.</strong> {text}
        </li>
      ))}
    </ul>
  );
}
