import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { SPACING } from '../../../constants/layout';
import { useWindowColumnCount } from '../../../hooks/useWindowColumnCount';

const PICTURE_HEIGHT = 340;

export function GallerySkeleton() {
  const columnCount = useWindowColumnCount();
  return (
    <ScrollBody>
      <SkeletonGroup label="Loading renders">
        <Row gap="medium">
          {Array.from({ length: columnCount }, (_card, index) => (
            <Card key={index} style={styles.card}>
              <Skeleton height={PICTURE_HEIGHT} radius={0} />
              <Column gap="small" style={styles.caption}>
                <Skeleton width="30%" />
                <Skeleton width="45%" />
              </Column>
            </Card>
          ))}
        </Row>
      </SkeletonGroup>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 }, caption: { padding: SPACING.large } });
