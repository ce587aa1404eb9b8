import { EmptyState } from '../components/EmptyState';
import { FilterChips } from '../components/FilterChips';
import { OfficePage } from '../components/OfficePage';
import { Pagination } from '../components/Pagination';
import { appendQuery, OFFICE_PATHS } from '../paths';
import { ReportCard } from './ReportCard';
import { REPORT_STATUSES, type ReportList, type ReportQuery, type ReportStatus } from './reportReview';

const STATUS_LABELS: Record<ReportStatus, string> = { open: 'Open', handled: 'Handled' };

const EMPTY_STATES: Record<ReportStatus, { title: string; message: string }> = {
  open: { title: 'Nothing to review', message: 'When someone reports a reply or a render, it appears here.' },
  handled: { title: 'No handled reports', message: 'A report moves here once you mark it as handled.' },
};

export function ReportListPage({ query, reports, counts, range }: ReportList & { query: ReportQuery }) {
  const chips = REPORT_STATUSES.map(status => ({
    label: STATUS_LABELS[status],
    count: counts[status],
    href: appendQuery(OFFICE_PATHS.reports, { status }),
    isSelected: status === query.status,
  }));
  return (
    <OfficePage sectionId="reports" title="Reports" subtitle="AI replies and renders that people reported in the app.">
      <FilterChips label="Status" chips={chips} />
      {reports.length === 0 && <EmptyState icon="flag" {...EMPTY_STATES[query.status]} />}
      <div className="report-grid">
        {reports.map(report => (
          <ReportCard key={report.id} report={report} />
        ))}
      </div>
      <Pagination path={OFFICE_PATHS.reports} query={query} range={range} />
    </OfficePage>
  );
}
