import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_PADDING, SPACING } from '../../constants/layout';
import { EmptyState } from '../EmptyState';
import { RequestErrorState } from '../RequestErrorState';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { Column, Row } from '../Stack';
import type { ClientList } from './useClientList';

const SKELETON_ROW_COUNT = 5;
const AVATAR_SIZE = 40;

const NO_MATCHES_STATE = {
  icon: 'magnify',
  title: 'No matching clients',
  message: 'Try another name or address.',
} as const;
const NO_CLIENTS_STATE = {
  icon: 'account-multiple-plus-outline',
  title: 'No clients yet',
  message: 'The clients you add show up here.',
} as const;

type EmptyClientOptionsProps = { list: ClientList; isSearching: boolean };

/** What the picker shows while it lists no client. */
export function EmptyClientOptions({ list: { clients, query }, isSearching }: EmptyClientOptionsProps) {
  if (!clients && !query.error) {
    return <OptionsSkeleton />;
  }
  const emptyState = isSearching ? NO_MATCHES_STATE : NO_CLIENTS_STATE;
  return (
    <View style={styles.state}>
      {clients ? <EmptyState {...emptyState} tone="neutral" isInline /> : <RequestErrorState query={query} isInline />}
    </View>
  );
}

function OptionsSkeleton() {
  return (
    <SkeletonGroup label="Loading clients">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index} gap="medium" style={styles.skeletonRow}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
          <Column gap="small" isFlexible>
            <Skeleton width="50%" />
            <Skeleton width="70%" />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  state: { paddingTop: SPACING.large },
  skeletonRow: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.small },
});
