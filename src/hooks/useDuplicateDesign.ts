import { MAX_NAME_LENGTH } from '@patiowright/core';
import { selectLoadedDesign } from '../store/designs/designSelectors';
import { useAppStore } from '../store/hooks';
import { useCreateDesign } from './useCreateDesign';

type DesignDuplication = { isLocked: boolean; duplicateDesign: () => void };

function getCopyName(name: string): string {
  const copyName = `${name} copy`;
  return copyName.length <= MAX_NAME_LENGTH ? copyName : name;
}

/** Copies the design's working spec, with its unsaved changes, and its quote settings into a new design. */
export function useDuplicateDesign(designId: string, onDuplicated: (newDesignId: string) => void): DesignDuplication {
  const store = useAppStore();
  const { isLocked, requestCreation } = useCreateDesign(onDuplicated);

  function duplicateDesign(): void {
    const { name, client, spec, quoteSettings } = selectLoadedDesign(store.getState(), designId);
    requestCreation({ name: getCopyName(name), client, spec, quoteSettings });
  }

  return { isLocked, duplicateDesign };
}
