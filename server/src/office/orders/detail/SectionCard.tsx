import {
  buildSectionDrawing,
  CUTOUT_NOTE,
  formatCutoutSize,
  formatProductTitle,
  getSectionTitle,
  type DrawingSize,
  type DrawingView,
  type QuoteSnapshot,
  type ScheduleEntry,
  type Section,
} from '@patiowright/core';
import { Card } from '../../components/Card';
import { SpecificationList } from '../../components/SpecificationList';
import { Table } from '../../components/Table';
import { DRAWING_SIZE, DrawingFigure } from './DrawingFigure';

/** The dimensions of a longer section are crowded at `DRAWING_SIZE`. */
const MAX_SHORT_SECTION_WIDTH_IN = 84;
/** Fills a desktop's column. */
const WIDE_DRAWING_SIZE: DrawingSize = { width: 680, height: 400 };

function Figures({ views, className }: { views: DrawingView[]; className: string }) {
  return (
    <div className={className}>
      {views.map(view => (
        <DrawingFigure key={view.title} {...view} />
      ))}
    </div>
  );
}

function CutoutSchedule({ schedule }: { schedule: ScheduleEntry[] }) {
  return (
    <>
      <Table
        label="Cut-outs"
        className="inset-table cutout-table"
        columns={['Cut-out']}
        figureColumns={['W × D × H, inches']}
      >
        {schedule.map(entry => (
          <tr key={entry.key}>
            <td>
              <div className="summary">
                <span className="schedule-key">{entry.key}</span>
                <span>{formatProductTitle(entry.product)}</span>
              </div>
            </td>
            <td className="figure cutout-size">{formatCutoutSize(entry)}</td>
          </tr>
        ))}
      </Table>
      <p className="caption">{CUTOUT_NOTE}</p>
    </>
  );
}

export function SectionCard({ snapshot: { spec, catalog }, section }: { snapshot: QuoteSnapshot; section: Section }) {
  const { views, specifications, schedule } = buildSectionDrawing(spec, section, { catalog, size: DRAWING_SIZE });
  return (
    <Card title={getSectionTitle(spec, section)}>
      {section.widthIn > MAX_SHORT_SECTION_WIDTH_IN ? (
        <div className="long-section">
          <Figures className="figures figures-narrow" views={views} />
          <Figures
            className="figures figures-wide"
            views={buildSectionDrawing(spec, section, { catalog, size: WIDE_DRAWING_SIZE }).views}
          />
        </div>
      ) : (
        <Figures className="figures" views={views} />
      )}
      <SpecificationList specifications={specifications} />
      {schedule.length > 0 && <CutoutSchedule schedule={schedule} />}
    </Card>
  );
}
