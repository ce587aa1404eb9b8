import {
  buildSectionDrawing,
  CUTOUT_NOTE,
  formatCutoutSize,
  getSectionTitle,
  type QuoteSnapshot,
  type ScheduleEntry,
  type Section,
} from '@patiowright/core';
import { Card } from '../../components/Card';
import { SpecificationList } from '../../components/SpecificationList';
import { Table } from '../../components/Table';
import { DRAWING_SIZE, DrawingFigure } from './DrawingFigure';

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
                <span>{`${entry.product.brand} ${entry.product.name}`}</span>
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
      <div className="figures">
        {views.map(view => (
          <DrawingFigure key={view.title} {...view} />
        ))}
      </div>
      <SpecificationList specifications={specifications} />
      {schedule.length > 0 && <CutoutSchedule schedule={schedule} />}
    </Card>
  );
}
