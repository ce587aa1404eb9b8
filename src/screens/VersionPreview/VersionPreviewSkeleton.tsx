import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { SceneLayout } from '../../components/design/SceneLayout';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Spinner } from '../../components/Spinner';
import { Row } from '../../components/Stack';
import { CONTROL_HEIGHT, RADII, SCREEN_PADDING, SPACING } from '../../constants/layout';

const TITLE_HEIGHT = 24;

export function VersionPreviewSkeleton() {
  return (
    <SceneLayout scene={<Spinner />}>
      <SkeletonGroup label="Loading the version" style={styles.panel}>
        <Row justify="space-between">
          <Skeleton width="32%" height={TITLE_HEIGHT} />
          <Skeleton width="24%" height={TITLE_HEIGHT} />
        </Row>
        <Skeleton width="45%" />
        <Skeleton width="80%" />
        <Skeleton width="65%" />
      </SkeletonGroup>
      <BottomBar>
        <Skeleton height={CONTROL_HEIGHT} radius={RADII.control} />
      </BottomBar>
    </SceneLayout>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.xlarge },
});
