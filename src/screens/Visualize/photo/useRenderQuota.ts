import { hasEntitlement, type RenderQuota } from '@patiowright/core';
import { useMe } from '../../../hooks/useMe';
import { useListRendersInfiniteQuery } from '../../../store/api/rendersApi';

/** Undefined until the design's renders have loaded, and on a plan without renders. */
export function useRenderQuota(designId: string): RenderQuota | undefined {
  const { plan } = useMe().team;
  const { currentData } = useListRendersInfiniteQuery(designId, { refetchOnMountOrArgChange: false });
  return hasEntitlement(plan, 'photoRenders') ? currentData?.pages[0].quota : undefined;
}
