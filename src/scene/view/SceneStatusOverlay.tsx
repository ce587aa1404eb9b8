import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import type { Insets } from '../camera/types';

type SceneStatusOverlayProps = { hasFailed: boolean; insets: Partial<Insets> | undefined; onRetry: () => void };

/** Takes the place of the kitchen while the scene loads and after it has failed. */
export function SceneStatusOverlay({ hasFailed, insets, onRetry }: SceneStatusOverlayProps) {
  if (!hasFailed) {
    return (
      <View aria-hidden style={[styles.overlay, insets]}>
        <Spinner />
      </View>
    );
  }
  return (
    <View role="alert" style={[styles.overlay, insets]}>
      <Row>
        <Icon name="cube-off-outline" color="textSecondary" />
        <Text variant="heading">3D view unavailable</Text>
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        This device couldn’t start its 3D graphics. Everything else still works.
      </Text>
      <Button label="Retry" variant="dark" icon="refresh" isCompact onPress={onRetry} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xsmall,
    paddingHorizontal: SPACING.xxlarge,
  },
  button: { marginTop: SPACING.xsmall },
});
