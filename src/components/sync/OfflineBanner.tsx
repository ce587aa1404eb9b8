import { formatCount } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectPendingClients } from '../../store/clients/pendingClientsSlice';
import { useAppSelector } from '../../store/hooks';
import { selectQueueEntries } from '../../store/saveQueue/saveQueueSlice';
import { Banner } from '../Banner';

export function OfflineBanner() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const saveCount = useAppSelector(state => selectQueueEntries(state).length + selectPendingClients(state).length);
  if (isOnline) {
    return null;
  }

  return (
    <Banner
      icon="cloud-off-outline"
      title="Offline."
      message={saveCount > 0 ? `${formatCount(saveCount, 'save')} waiting.` : 'You can keep designing.'}
      action={saveCount > 0 ? { label: 'View', onPress: () => navigation.navigate('SaveQueue') } : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginVertical: SPACING.xsmall } });
