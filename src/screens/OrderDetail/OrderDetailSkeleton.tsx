import { ORDER_STEPS } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ColumnPair } from '../../components/ColumnPair';
import { PREVIEW_ASPECT_RATIO } from '../../components/design/DesignPreview';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { RADII, SPACING } from '../../constants/layout';
import { TYPOGRAPHY } from '../../constants/typography';
import { MARKER_SIZE } from './timeline/StepMarker';

export function OrderDetailSkeleton() {
  return (
    <SkeletonGroup label="Loading the order">
      <ColumnPair first={<StatusSkeleton />} second={<TimelineSkeleton />} />
    </SkeletonGroup>
  );
}

function StatusSkeleton() {
  return (
    <Card>
      <View style={styles.preview}>
        <Skeleton height="100%" radius={0} />
      </View>
      <Column gap="small" style={styles.content}>
        <Skeleton width="45%" height={TYPOGRAPHY.title.fontSize} />
        <Skeleton width="60%" />
      </Column>
    </Card>
  );
}

function TimelineSkeleton() {
  return (
    <Card>
      <Column gap="large" style={styles.content}>
        {ORDER_STEPS.map(step => (
          <Row key={step} gap="medium">
            <Skeleton width={MARKER_SIZE} height={MARKER_SIZE} radius={RADII.pill} />
            <Skeleton width="35%" />
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: PREVIEW_ASPECT_RATIO },
  content: { padding: SPACING.large },
});
