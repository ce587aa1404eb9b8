import { useAppDispatch } from '../store/hooks';
import { createDesign, type NewDesign } from '../store/saveQueue/saveThunks';
import { useDesignQuota } from './useDesignQuota';
import { useStorageErrorToast } from './useStorageErrorToast';
import { useUpgradeFlow } from './useUpgradeFlow';

type DesignCreation = {
  isLocked: boolean;
  /** Queues the design. When the plan has no room for it, opens Upgrade and queues it after the purchase. */
  requestCreation: (design: NewDesign) => void;
};

export function useCreateDesign(onCreated: (designId: string) => void): DesignCreation {
  const dispatch = useAppDispatch();
  const showStorageError = useStorageErrorToast();
  const { isExhausted } = useDesignQuota();
  const startUpgrade = useUpgradeFlow('unlimitedDesigns', queueDesign);

  function queueDesign(design: NewDesign): void {
    const designId = dispatch(createDesign(design));
    if (designId) {
      onCreated(designId);
    } else {
      showStorageError(() => queueDesign(design));
    }
  }

  return { isLocked: isExhausted, requestCreation: isExhausted ? startUpgrade : queueDesign };
}
