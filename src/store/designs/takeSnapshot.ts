import type { RootState } from '../rootReducer';
import { selectBaseVersion, selectLoadedDesign } from './designSelectors';
import { createSnapshot, UNCREATED_VERSION, type DesignSnapshot } from './designSnapshot';

/** Returns the design's working state, stamped with the current time. */
export function takeSnapshot(state: RootState, designId: string): DesignSnapshot {
  const baseVersion = selectBaseVersion(state, designId) ?? UNCREATED_VERSION;
  return createSnapshot({ ...selectLoadedDesign(state, designId), designId, baseVersion });
}
