import type { QueryState } from '../store/api/queryState';
import { selectLocalDesign } from '../store/designs/designSelectors';
import type { LocalDesign } from '../store/designs/localDesign';
import { useAppSelector } from '../store/hooks';
import { useDesignQuery } from './useDesignQuery';

/** Returns the design with this phone's unsynced work. While it is undefined, `query` is loading or has failed. */
export function useLocalDesign(designId: string): { design: LocalDesign | undefined; query: QueryState } {
  const query = useDesignQuery(designId);
  return { design: useAppSelector(state => selectLocalDesign(state, designId)), query };
}
