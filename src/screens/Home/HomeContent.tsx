import { DesignCardSkeleton } from '../../components/design/DesignCardSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { GridSkeleton } from '../../components/GridSkeleton';
import { RequestErrorState } from '../../components/RequestErrorState';
import { EMPTY_STATE_IMAGE } from '../../constants/images';
import type { DesignList } from '../../hooks/useDesignList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNewDesignAction } from '../../hooks/useNewDesignAction';
import { DesignGrid } from './DesignGrid';

type HomeContentProps = { list: DesignList; isFiltered: boolean; onClearFilters: () => void };

export function HomeContent({ list: { designs, ...list }, isFiltered, onClearFilters }: HomeContentProps) {
  const isOnline = useIsOnline();
  const newDesignAction = useNewDesignAction();

  if (!designs && list.query.error) {
    return <RequestErrorState query={list.query} />;
  }
  if (!designs) {
    return (
      <GridSkeleton label="Loading designs" rowCount={3}>
        <DesignCardSkeleton />
      </GridSkeleton>
    );
  }
  if (designs.length > 0) {
    return <DesignGrid {...list} designs={designs} />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No matching designs"
        message={
          isOnline
            ? 'Try another design or client name.'
            : 'While you’re offline, only the designs on this device are searched.'
        }
        secondaryAction={{ label: 'Show all designs', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      image={EMPTY_STATE_IMAGE}
      title={'No designs yet.\nStart your first kitchen.'}
      message={'Pick a layout, drop in a grill\nand see the price as you go.'}
      action={newDesignAction}
    />
  );
}
