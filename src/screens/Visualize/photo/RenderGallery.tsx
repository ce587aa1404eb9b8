import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { RequestErrorState } from '../../../components/RequestErrorState';
import { EMPTY_STATE_IMAGE } from '../../../constants/images';
import { useIsLandscapeWindow } from '../../../hooks/useIsLandscapeWindow';
import { useWindowColumnCount } from '../../../hooks/useWindowColumnCount';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getPaginationProps } from '../../../store/api/pagination';
import { GallerySkeleton } from './GallerySkeleton';
import { RenderCard } from './RenderCard';
import { useLiveRenders } from './useLiveRenders';

type RenderGalleryProps = { designId: string; designName: string };

export function RenderGallery({ designId, designName }: RenderGalleryProps) {
  const navigation = useAppNavigation();
  const columnCount = useWindowColumnCount();
  const isLandscape = useIsLandscapeWindow();
  const { renders, query } = useLiveRenders(designId);

  if (!renders) {
    return query.error ? <RequestErrorState query={query} /> : <GallerySkeleton />;
  }
  if (renders.length === 0) {
    return (
      <EmptyState
        image={EMPTY_STATE_IMAGE}
        title="Picture it in your yard"
        message="Take a photo of the spot and put your kitchen on it. AI makes it look built."
      />
    );
  }
  return (
    <PagedList
      items={renders}
      // In a landscape window, a card that is wider than one column would exceed the list's height.
      numColumns={isLandscape ? columnCount : Math.min(columnCount, renders.length)}
      keyExtractor={render => render.id}
      renderItem={render => (
        <RenderCard
          // The list recycles its cells, which would carry an open dialog over to another render.
          key={render.id}
          render={render}
          onOpen={resultUrl => navigation.navigate('RenderDetail', { render: { ...render, resultUrl }, designName })}
        />
      )}
      {...getPaginationProps(query)}
      onRefresh={query.refetch}
    />
  );
}
