import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { FloatingPill } from '../../../components/FloatingPill';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { MAX_DIALOG_WIDTH, SPACING } from '../../../constants/layout';
import type { ArSession } from './useArSession';

const TURN_STEP_DEG = 15;

export function ArControls({ session }: { session: ArSession }) {
  const { phase, viewProps, placeKitchen, turnKitchen, resetPlacement } = session;
  const isTrackingLost = phase === 'trackingLost';

  if (phase === 'readyToPlace') {
    return <Button label="Place kitchen here" onPress={placeKitchen} style={styles.controls} />;
  }
  if (!viewProps.placement) {
    return null;
  }
  return (
    <Row justify="space-between" style={styles.controls}>
      <FloatingPill style={styles.pill}>
        <IconButton
          icon="rotate-left"
          label="Turn left"
          isDisabled={isTrackingLost}
          onPress={() => turnKitchen(TURN_STEP_DEG)}
        />
        <IconButton
          icon="rotate-right"
          label="Turn right"
          isDisabled={isTrackingLost}
          onPress={() => turnKitchen(-TURN_STEP_DEG)}
        />
      </FloatingPill>
      <FloatingPill style={styles.pill}>
        <Button label="Reset" icon="restore" variant="plain" isCompact onPress={resetPlacement} />
      </FloatingPill>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: MAX_DIALOG_WIDTH },
  pill: { gap: SPACING.xsmall, padding: SPACING.xsmall },
});
