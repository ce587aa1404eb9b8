import { selectLoadedDesign } from '../../store/designs/designSelectors';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppSelector } from '../../store/hooks';

export function useDesignField<Field extends keyof LocalDesign>(designId: string, field: Field): LocalDesign[Field] {
  return useAppSelector(state => selectLoadedDesign(state, designId)[field]);
}
