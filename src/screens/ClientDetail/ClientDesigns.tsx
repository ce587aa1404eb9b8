import type { Client } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardGrid } from '../../components/CardGrid';
import { DesignCard } from '../../components/design/DesignCard';
import { DesignCardSkeleton } from '../../components/design/DesignCardSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { NextPageButton } from '../../components/NextPageButton';
import { SectionHeading } from '../../components/SectionHeading';
import { SkeletonGroup } from '../../components/Skeleton';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useDesignList } from '../../hooks/useDesignList';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { useNewDesignAction } from '../../hooks/useNewDesignAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ClientDesigns({ client: { id, name } }: { client: Client }) {
  const newDesignAction = useNewDesignAction({ id, name });
  return (
    <>
      <SectionHeading title="Designs" trailing={<Button {...newDesignAction} isCompact />} />
      <DesignCards clientId={id} />
    </>
  );
}

function DesignCards({ clientId }: { clientId: string }) {
  const navigation = useAppNavigation();
  const { designs, query } = useDesignList({ clientId });
  const columnCount = useColumnCount();
  const isBesideProfile = useIsLandscapeWindow();

  if (!designs && query.error) {
    const action = { label: 'Retry', onPress: query.refetch };
    return <Banner tone="neutral" message="We couldn’t load their designs." action={action} />;
  }
  if (!designs) {
    return (
      <SkeletonGroup label="Loading designs">
        <DesignCardSkeleton />
      </SkeletonGroup>
    );
  }
  if (designs.length === 0) {
    return (
      <Card>
        <EmptyState isInline icon="cube-outline" title="No designs yet" message="Start a kitchen for this client." />
      </Card>
    );
  }
  return (
    <>
      <CardGrid maxColumnCount={isBesideProfile ? 1 : columnCount}>
        {designs.map(design => (
          <DesignCard
            key={design.id}
            design={design}
            onPress={() => navigation.navigate('Designer', { designId: design.id })}
          />
        ))}
      </CardGrid>
      {query.hasNextPage && <NextPageButton label="Show more designs" query={query} />}
    </>
  );
}
