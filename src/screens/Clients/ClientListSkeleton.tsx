import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { GridSkeleton } from '../../components/GridSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { SPACING } from '../../constants/layout';
import { CLIENT_PICTURE_SIZE } from './ClientPicture';

export function ClientListSkeleton() {
  return (
    <GridSkeleton label="Loading clients" rowCount={5}>
      <Card style={styles.card}>
        <Row gap="medium">
          <Skeleton {...CLIENT_PICTURE_SIZE} />
          <Column gap="small" isFlexible>
            <Skeleton width="60%" />
            <Skeleton width="85%" />
            <Skeleton width="35%" />
          </Column>
        </Row>
      </Card>
    </GridSkeleton>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.medium } });
