import { FREE_DESIGN_LIMIT } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { SPACING } from '../../constants/layout';
import { useDesignQuota } from '../../hooks/useDesignQuota';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsOnline } from '../../store/connection/connectionSlice';
import { selectDraftsByDesignId } from '../../store/drafts/draftsSlice';
import { useAppSelector } from '../../store/hooks';
import { selectHasRejectedEdit } from '../../store/quoteSettings/quoteSettingsSlice';
import type { RootState } from '../../store/rootReducer';
import { selectSendFailures } from '../../store/saveQueue/saveQueueSlice';

/** Saves that only wait for a connection are left to the offline banner. */
function selectHasFailedSaves(state: RootState): boolean {
  const hasRejectedSave = Object.values(selectDraftsByDesignId(state)).some(draft => draft?.saveError);
  const hasBlockedSave = Object.keys(selectSendFailures(state)).length > 0;
  return hasRejectedSave || selectHasRejectedEdit(state) || (hasBlockedSave && selectIsOnline(state));
}

export function HomeNotices() {
  const navigation = useAppNavigation();
  const hasFailedSaves = useAppSelector(selectHasFailedSaves);
  const { isLimited, isExhausted, designCount } = useDesignQuota();
  return (
    <>
      {hasFailedSaves && (
        <Banner
          icon="cloud-alert-outline"
          message="Some work hasn’t synced."
          action={{ label: 'View', onPress: () => navigation.navigate('SaveQueue') }}
          style={styles.notice}
        />
      )}
      {isLimited && (
        <Banner
          icon="cube-outline"
          tone={isExhausted ? 'primary' : 'neutral'}
          title={`${designCount} of ${FREE_DESIGN_LIMIT} designs`}
          message="on Free"
          action={{ label: 'Upgrade', onPress: () => navigation.navigate('Upgrade', { feature: 'unlimitedDesigns' }) }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: SPACING.medium / 2 } });
