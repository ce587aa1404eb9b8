import { canCreateDesign, hasEntitlement } from '@patiowright/core';
import { selectDesignCache } from '../store/designs/designCacheSlice';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import { selectQueueEntries } from '../store/saveQueue/saveQueueSlice';
import { useMe } from './useMe';

type DesignQuota = {
  /** Includes the new designs that are still in the save queue. */
  designCount: number;
  isLimited: boolean;
  isExhausted: boolean;
};

function selectQueuedDesignCount(state: RootState): number {
  const cache = selectDesignCache(state);
  return selectQueueEntries(state).filter(entry => entry.type === 'createDesign' && !cache[entry.designId]).length;
}

export function useDesignQuota(): DesignQuota {
  const { team } = useMe();
  const designCount = team.designCount + useAppSelector(selectQueuedDesignCount);
  return {
    designCount,
    isLimited: !hasEntitlement(team.plan, 'unlimitedDesigns'),
    isExhausted: !canCreateDesign(team.plan, designCount),
  };
}
