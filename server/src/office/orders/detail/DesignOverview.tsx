import { buildOverallDrawing, formatCount, listQuoteWarnings } from '@patiowright/core';
import type { OrderRecord } from '../../../orders/orderRecords';
import { SpecificationList } from '../../components/SpecificationList';
import { useOfficePage } from '../../pageContext';
import { DRAWING_SIZE, DrawingFigure } from './DrawingFigure';

function WarningList({ warnings }: { warnings: string[] }) {
  return (
    <section className="notice tone-warning stack stack-tight" aria-label="Warnings">
      <strong>Ordered with {formatCount(warnings.length, 'design warning')}</strong>
      <ul className="warning-list">
        {warnings.map(warning => (
          <li key={warning}>{warning}</li>
        ))}
      </ul>
    </section>
  );
}

export function DesignOverview({ order: { snapshot, thumbnailMediaId } }: { order: OrderRecord }) {
  const { getImageUrl } = useOfficePage();
  const { spec, catalog, designName } = snapshot;
  const { views, specifications } = buildOverallDrawing(spec, { catalog, size: DRAWING_SIZE });
  const warnings = listQuoteWarnings(snapshot);
  return (
    <div className="stack">
      <section className="card stack" aria-label="Design">
        <div className="figures">
          {thumbnailMediaId && <img className="design-picture" src={getImageUrl(thumbnailMediaId)} alt={designName} />}
          <DrawingFigure {...views[0]} />
        </div>
        <SpecificationList specifications={specifications} />
      </section>
      {warnings.length > 0 && <WarningList warnings={warnings} />}
    </div>
  );
}
