import type { DesignSpec, ItemGeometry } from '@patiowright/core';

export type SectionTab = 'size' | 'finishes';

export type DesignerSheet =
  | { kind: 'section'; tab: SectionTab }
  | { kind: 'catalog'; replacedItem?: ItemGeometry }
  /** While `proposedSpec` is set, the 3D view shows it in place of the working design. */
  | { kind: 'ask'; proposedSpec?: DesignSpec }
  | { kind: 'checks' | 'designMenu' | 'viewMenu' | 'partMenu' | 'plunge' | 'layout' | 'fuel' | 'rename' };

/** For a sheet that takes the place of the editing panel. The camera frames the kitchen above its height. */
export type DockedSheetProps = { onHeightChange: (height: number) => void; onClose: () => void };
