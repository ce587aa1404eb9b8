import { useAppDispatch } from '../store/hooks';
import { createDesign, type NewDesign } from '../store/saveQueue/saveThunks';
import { useDesignQuota } from './useDesignQuota';
import { useStorageErrorToast } from './useStorageErrorToast';

type DesignCreation = {
  isLocked: boolean;
  /** Queues the design, or opens Upgrade when the plan has no room for it. */
  requestCreation: (design: NewDesign) => void;
};

export function useCreateDesign(onCreated: (designId: string) => void): DesignCreation {
  const dispatch = useAppDispatch();
  const showStorageError = useStorageErrorToast();
  const { isExhausted, openUpgrade } = useDesignQuota();

  function queueDesign(design: NewDesign): void {
    const designId = dispatch(createDesign(design));
    if (designId) {
      onCreated(designId);
    } else {
      showStorageError(() => queueDesign(design));
    }
  }

  return { isLocked: isExhausted, requestCreation: isExhausted ? openUpgrade : queueDesign };
}
