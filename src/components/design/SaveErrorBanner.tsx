import type { StyleProp, ViewStyle } from 'react-native';
import { useCreateDesign } from '../../hooks/useCreateDesign';
import { useDesignQuota } from '../../hooks/useDesignQuota';
import { useSaveDesign } from '../../hooks/useSaveDesign';
import { useUpgradeFlow } from '../../hooks/useUpgradeFlow';
import { selectLoadedDesign } from '../../store/designs/designSelectors';
import { removeLocalDesign } from '../../store/designs/designThunks';
import type { SaveError } from '../../store/drafts/draft';
import { selectDraft } from '../../store/drafts/draftsSlice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { Action } from '../action';
import { Banner } from '../Banner';

type SaveErrorBannerProps = {
  designId: string;
  onSavedAsNew: (newDesignId: string) => void;
  style?: StyleProp<ViewStyle>;
};

/** Shows why the design's last save failed, with the action that recovers the work. */
export function SaveErrorBanner({ designId, onSavedAsNew, style }: SaveErrorBannerProps) {
  const store = useAppStore();
  const saveError = useAppSelector(state => selectDraft(state, designId)?.saveError);
  const saveDesign = useSaveDesign(designId);
  const { isExhausted } = useDesignQuota();
  const startUpgrade = useUpgradeFlow('unlimitedDesigns', () => saveDesign());
  const { requestCreation } = useCreateDesign(newDesignId => {
    onSavedAsNew(newDesignId);
    store.dispatch(removeLocalDesign(designId));
  });

  function getRecoveryAction({ code }: SaveError): Action {
    if (code === 'designDeleted') {
      return { label: 'Save as new', onPress: () => requestCreation(selectLoadedDesign(store.getState(), designId)) };
    }
    if (code === 'planLimitExceeded' && isExhausted) {
      return { label: 'Upgrade', onPress: startUpgrade };
    }
    return { label: 'Save again', onPress: () => saveDesign() };
  }

  if (!saveError) {
    return null;
  }
  return <Banner tone="error" message={saveError.message} action={getRecoveryAction(saveError)} style={style} />;
}
