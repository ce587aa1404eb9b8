import { StyleSheet } from 'react-native';
import { ColumnPair } from '../../components/ColumnPair';
import { DesignCardSkeleton } from '../../components/design/DesignCardSkeleton';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { RADII, SPACING } from '../../constants/layout';

const AVATAR_SIZE = 64;
const CONTACT_ACTION_COUNT = 3;

export function ClientDetailSkeleton() {
  const profile = (
    <>
      <Row gap="large">
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
        <Column gap="small" isFlexible>
          <Skeleton width="75%" height={22} />
          <Skeleton width="40%" />
        </Column>
      </Row>
      <Row style={styles.actions}>
        {Array.from({ length: CONTACT_ACTION_COUNT }, (_, index) => (
          <Column key={index} isFlexible>
            <Skeleton height={70} radius={RADII.control} />
          </Column>
        ))}
      </Row>
      <Skeleton height={132} radius={RADII.card} />
    </>
  );
  const designs = (
    <>
      <Row style={styles.heading}>
        <Skeleton width="30%" height={22} />
      </Row>
      <DesignCardSkeleton />
    </>
  );
  return (
    <ScrollBody>
      <SkeletonGroup label="Loading the client">
        <ColumnPair first={profile} second={designs} />
      </SkeletonGroup>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.xsmall },
  heading: { marginTop: SPACING.large, marginBottom: SPACING.small },
});
