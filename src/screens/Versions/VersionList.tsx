import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RequestErrorState } from '../../components/RequestErrorState';
import { formatSaveCount } from '../../components/sync/formatSaveCount';
import { SPACING } from '../../constants/layout';
import type { DesignQuery } from '../../hooks/useDesignQuery';
import { useVersionHistory } from '../../hooks/useVersionHistory';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LocalDesign } from '../../store/designs/localDesign';
import { VersionCard } from './VersionCard';
import { VersionListSkeleton } from './VersionListSkeleton';

type VersionListProps = { designId: string; design: LocalDesign | undefined; designQuery: DesignQuery };

export function VersionList({ designId, design, designQuery }: VersionListProps) {
  const navigation = useAppNavigation();
  const { versions, query } = useVersionHistory(designId);

  if (!design || !versions) {
    const pendingQuery = design ? query : designQuery;
    return pendingQuery.error ? <RequestErrorState query={pendingQuery} /> : <VersionListSkeleton />;
  }
  if (versions.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No versions yet"
        message="This design is only on this phone so far. Its versions appear here once it syncs."
        secondaryAction={{ label: 'View waiting saves', onPress: () => navigation.navigate('SaveQueue') }}
      />
    );
  }
  return (
    <PagedList
      items={versions}
      keyExtractor={({ version }) => String(version)}
      renderItem={(version, index) => (
        <VersionCard
          version={version}
          markupPct={design.markupPct}
          isLatest={index === 0}
          onPress={() => navigation.navigate('VersionPreview', { designId, version: version.version })}
        />
      )}
      ListHeaderComponent={
        design.saveStatus === 'waiting' ? (
          <Banner
            icon="cloud-clock-outline"
            tone="neutral"
            message={`${formatSaveCount(design.waitingSaveCount)} will appear here after syncing.`}
            style={styles.banner}
          />
        ) : null
      }
      hasNextPage={query.hasNextPage}
      isLoadingNextPage={query.isFetchingNextPage}
      onLoadNextPage={query.fetchNextPage}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACING.medium / 2 } });
