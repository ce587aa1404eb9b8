import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING } from '../../constants/layout';
import { useElevationSize } from './elevation/useElevationSize';
import { PanelSurface } from './panel/PanelSurface';

const CHIP = { width: 92, height: 36, radius: RADII.pill };

export function DesignerSkeleton() {
  const insets = useSafeAreaInsets();
  const { height: elevationHeight } = useElevationSize();
  return (
    <>
      <Column isFlexible />
      <PanelSurface>
        <SkeletonGroup label="Loading the design" style={[styles.panel, { marginBottom: insets.bottom }]}>
          <Row>
            <Skeleton {...CHIP} />
            <Skeleton {...CHIP} />
          </Row>
          <Skeleton height={elevationHeight} radius={RADII.card} />
          <Skeleton width="60%" />
          <Skeleton height={MIN_TOUCH_SIZE} radius={RADII.control} />
        </SkeletonGroup>
      </PanelSurface>
    </>
  );
}

const styles = StyleSheet.create({ panel: { padding: SCREEN_PADDING } });
