import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { PREVIEW_ASPECT_RATIO } from '../../components/design/DesignPreview';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { VERSION_PREVIEW_WIDTH } from './VersionCard';

const CARD_COUNT = 3;

export function VersionListSkeleton() {
  return (
    <SkeletonGroup label="Loading versions" style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_card, index) => (
        <Card key={index} style={styles.card}>
          <Row gap="medium">
            <Skeleton width={VERSION_PREVIEW_WIDTH} height={VERSION_PREVIEW_WIDTH / PREVIEW_ASPECT_RATIO} />
            <Column gap="small" isFlexible>
              <Skeleton width="50%" />
              <Skeleton width="80%" />
            </Column>
          </Row>
          <Skeleton width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.small },
  card: { gap: SPACING.xlarge, padding: SPACING.medium },
});
