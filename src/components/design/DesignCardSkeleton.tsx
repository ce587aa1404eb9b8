import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { Column } from '../Stack';
import { PREVIEW_ASPECT_RATIO } from './DesignPreview';

export function DesignCardSkeleton() {
  return (
    <Card>
      <View style={styles.preview}>
        <Skeleton height="100%" radius={0} />
      </View>
      <Column gap="small" style={styles.summary}>
        <Skeleton width="45%" />
        <Skeleton width="65%" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: PREVIEW_ASPECT_RATIO },
  summary: { padding: SPACING.large },
});
