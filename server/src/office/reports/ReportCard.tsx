import { REPORT_REASON_LABELS } from '@patiowright/core';
import { EmailLink } from '../../web/EmailAddress';
import { Form } from '../../web/Form';
import { SubmitButton } from '../../web/SubmitButton';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { DateText } from '../components/DateText';
import { Quotation } from '../components/Quotation';
import { useOfficePage } from '../pageContext';
import { buildReportReviewPath } from '../paths';
import type { ContentReport } from './reportReview';

const KIND_LABELS: Record<ContentReport['kind'], string> = { ask: 'Ask reply', render: 'Photo render' };

export function ReportCard({ report }: { report: ContentReport }) {
  const { getImageUrl } = useOfficePage();
  const { comment, requestText, replyText, imageMediaId, reporterEmail, reviewedAt } = report;
  return (
    <Card
      title={REPORT_REASON_LABELS[report.reason]}
      accessory={<Badge label={KIND_LABELS[report.kind]} tone="neutral" />}
    >
      {comment && <p className="user-text">“{comment}”</p>}
      <div className="stack stack-tight">
        {requestText && <Quotation label="They asked" text={requestText} />}
        {replyText && <Quotation label="The reply" text={replyText} />}
        {imageMediaId && <img className="reported-picture" src={getImageUrl(imageMediaId)} alt="The reported render" />}
      </div>
      <footer className="row row-spread">
        <p className="caption">
          <EmailLink email={reporterEmail} />
          <br />
          Reported <DateText date={report.createdAt} />
          {reviewedAt && (
            <>
              <br />
              Handled <DateText date={reviewedAt} />
            </>
          )}
        </p>
        {!reviewedAt && (
          <Form action={buildReportReviewPath(report.id)}>
            <SubmitButton label="Mark as handled" variant="secondary" />
          </Form>
        )}
      </footer>
    </Card>
  );
}
