import { selectLoadedDesign, selectLocalDesigns } from '../store/designs/designSelectors';
import { getCopyName } from '../store/designs/getCopyName';
import { useAppStore } from '../store/hooks';
import { useCreateDesign } from './useCreateDesign';

type DesignDuplication = { isLocked: boolean; duplicateDesign: () => void };

/** Copies the design's working spec, with its unsaved changes, and its quote settings into a new design. */
export function useDuplicateDesign(designId: string, onDuplicated: (newDesignId: string) => void): DesignDuplication {
  const store = useAppStore();
  const { isLocked, requestCreation } = useCreateDesign(onDuplicated);

  function duplicateDesign(): void {
    const { name, client, spec, quoteSettings } = selectLoadedDesign(store.getState(), designId);
    const existingNames = selectLocalDesigns(store.getState()).map(design => design.name);
    requestCreation({ name: getCopyName(name, existingNames), client, spec, quoteSettings });
  }

  return { isLocked, duplicateDesign };
}
