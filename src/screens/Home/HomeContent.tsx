import { EmptyState } from '../../components/EmptyState';
import { RequestErrorState } from '../../components/RequestErrorState';
import { EMPTY_STATE_IMAGE } from '../../constants/images';
import type { DesignList } from '../../hooks/useDesignList';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNewDesignAction } from '../../hooks/useNewDesignAction';
import { DesignGrid } from './DesignGrid';
import { DesignGridSkeleton } from './DesignGridSkeleton';

type HomeContentProps = { list: DesignList; isFiltered: boolean; onClearFilters: () => void };

export function HomeContent({ list: { designs, ...list }, isFiltered, onClearFilters }: HomeContentProps) {
  const isOnline = useIsOnline();
  const newDesignAction = useNewDesignAction();

  if (!designs) {
    return list.query.error ? <RequestErrorState query={list.query} /> : <DesignGridSkeleton />;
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
          isOnline ? 'Try another design or client name.' : 'While you’re offline, only recent designs are searched.'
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
