import type { Quote } from '@patiowright/core';
import { useLocalDesign } from '../../hooks/useLocalDesign';
import { useGetQuoteThumbnailUrlQuery } from '../../store/api/quotesApi';

/** The thumbnail of the quoted version. Only an older version's needs a request. */
export function useQuoteThumbnailUrl({ designId, version }: Quote): string | null {
  const { design } = useLocalDesign(designId);
  const localUrl = design?.version === version ? design.thumbnailUrl : null;
  const { currentData: remoteUrl } = useGetQuoteThumbnailUrlQuery({ designId, version }, { skip: localUrl !== null });
  return localUrl ?? remoteUrl ?? null;
}
