import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { SceneLayout } from '../../components/design/SceneLayout';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Spinner } from '../../components/Spinner';
import { Row } from '../../components/Stack';
import { RADII, SCREEN_PADDING } from '../../constants/layout';
import { useElevationSize } from './elevation/useElevationSize';

const CHIP = { width: 92, height: 36, radius: RADII.pill };
const ACTION = { width: 36, height: 32 };
const ACTION_COUNT = 6;

export function DesignerSkeleton() {
  const { height: elevationHeight } = useElevationSize();
  return (
    <SceneLayout scene={<Spinner />}>
      <SkeletonGroup label="Loading the design" style={styles.panel}>
        <Row>
          <Skeleton {...CHIP} />
          <Skeleton {...CHIP} />
        </Row>
        <Skeleton height={elevationHeight} radius={RADII.card} />
        <Skeleton width="40%" />
      </SkeletonGroup>
      <BottomBar>
        <Row justify="space-between">
          {Array.from({ length: ACTION_COUNT }, (_action, index) => (
            <Skeleton key={index} {...ACTION} />
          ))}
        </Row>
      </BottomBar>
    </SceneLayout>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1, padding: SCREEN_PADDING } });
