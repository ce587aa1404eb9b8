import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from '../../web/Icon';
import { Notice } from '../../web/Notice';
import { PageLayout } from '../../web/PageLayout';
import { useOfficePage } from '../pageContext';
import { OfficeNavigation, type SectionId } from './OfficeNavigation';

type OfficePageProps = PropsWithChildren<{
  sectionId?: SectionId;
  title: string;
  badge?: ReactNode;
  subtitle?: ReactNode;
  backLink?: { label: string; href: string };
  actions?: ReactNode;
}>;

export function OfficePage({ sectionId, title, badge, subtitle, backLink, actions, children }: OfficePageProps) {
  const { notice } = useOfficePage();
  return (
    <PageLayout
      title={title}
      width="wide"
      stylesheet="office.css"
      navigation={<OfficeNavigation sectionId={sectionId} />}
    >
      {backLink && (
        <a className="back-link" href={backLink.href}>
          <Icon name="back" />
          {backLink.label}
        </a>
      )}
      <header className="title-bar">
        <div className="title-block">
          <div className="row">
            <h1>{title}</h1>
            {badge}
          </div>
          {subtitle && <p className="secondary">{subtitle}</p>}
        </div>
        {actions && <div className="actions">{actions}</div>}
      </header>
      {notice && <Notice tone={notice.tone}>{notice.message}</Notice>}
      {children}
    </PageLayout>
  );
}
