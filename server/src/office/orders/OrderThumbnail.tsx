import { buildPlanThumbnail, type DrawingSize } from '@patiowright/core';
import { DrawingSvg } from '../../documents/DrawingSvg';
import type { OrderRecord } from '../../orders/orderRecords';
import { useOfficePage } from '../pageContext';
import { DRAWING_PALETTE } from './drawingPalette';

const PLAN_SIZE: DrawingSize = { width: 52, height: 34 };

/** Falls back to the plan when the picture was never uploaded, or was deleted with its team. */
export function OrderThumbnail({ order: { thumbnailMediaId, snapshot } }: { order: OrderRecord }) {
  const { getImageUrl } = useOfficePage();
  const { spec, catalog } = snapshot;
  return (
    <span className="thumbnail" aria-hidden>
      {thumbnailMediaId ? (
        <img src={getImageUrl(thumbnailMediaId)} alt="" />
      ) : (
        <DrawingSvg drawing={buildPlanThumbnail(spec, { catalog, size: PLAN_SIZE })} palette={DRAWING_PALETTE} />
      )}
    </span>
  );
}
