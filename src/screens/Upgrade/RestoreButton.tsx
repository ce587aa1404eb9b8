import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SCREEN_PADDING } from '../../constants/layout';
import type { PlanOffer } from './usePlanOffer';
import type { PurchaseActions } from './usePurchaseActions';

type RestoreButtonProps = { offer: PlanOffer; actions: PurchaseActions };

export function RestoreButton({ offer, actions }: RestoreButtonProps) {
  return (
    <Button
      label="Restore"
      aria-label="Restore purchases"
      variant="plain"
      isCompact
      isBusy={actions.runningAction === 'restore'}
      isDisabled={offer.status === 'offline' || actions.runningAction === 'buy'}
      onPress={actions.startRestore}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -SCREEN_PADDING } });
