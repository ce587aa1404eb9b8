import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { DesignErrorState } from '../../components/design/DesignErrorState';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SPACING } from '../../constants/layout';
import { useVersionHistory } from '../../hooks/useVersionHistory';
import { useWindowColumnCount } from '../../hooks/useWindowColumnCount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getPaginationProps } from '../../store/api/pagination';
import type { QueryState } from '../../store/api/queryState';
import type { LocalDesign } from '../../store/designs/localDesign';
import { VersionCard } from './VersionCard';
import { VersionListSkeleton } from './VersionListSkeleton';

type VersionListProps = { designId: string; design: LocalDesign | undefined; designQuery: QueryState };

export function VersionList({ designId, design, designQuery }: VersionListProps) {
  const navigation = useAppNavigation();
  const columnCount = useWindowColumnCount();
  const { versions, isIncomplete, query } = useVersionHistory(designId);

  if (!design || (isIncomplete && versions.length === 0)) {
    const pendingQuery = design ? query : designQuery;
    return pendingQuery.error ? <DesignErrorState query={pendingQuery} /> : <VersionListSkeleton />;
  }
  if (versions.length === 0) {
    return (
      <EmptyState
        icon="history"
        title="No versions yet"
        message="This design is only on this device so far. Its versions appear here once it is saved."
        secondaryAction={{ label: 'View waiting saves', onPress: () => navigation.navigate('SaveQueue') }}
      />
    );
  }
  return (
    <PagedList
      {...getPaginationProps(query)}
      items={versions}
      numColumns={columnCount}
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
        isIncomplete && query.error ? (
          <Banner
            icon="cloud-off-outline"
            tone="neutral"
            message="We couldn’t load the earlier versions."
            action={{ label: 'Retry', onPress: query.refetch }}
            style={styles.banner}
          />
        ) : null
      }
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACING.medium / 2 } });
