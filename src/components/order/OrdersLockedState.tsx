import { LockedFeatureState } from '../LockedFeatureState';

export function OrdersLockedState({ onUpgrade }: { onUpgrade: () => void }) {
  return (
    <LockedFeatureState
      feature="orders"
      title="Ordering comes with Pro"
      message="Send your kitchen straight to the manufacturer, and follow it from deposit to installation."
      onUpgrade={onUpgrade}
    />
  );
}
