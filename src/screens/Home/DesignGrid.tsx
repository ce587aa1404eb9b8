import { useState } from 'react';
import { DesignCard } from '../../components/design/DesignCard';
import { PagedList } from '../../components/PagedList';
import type { DesignList } from '../../hooks/useDesignList';
import { useWindowColumnCount } from '../../hooks/useWindowColumnCount';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getPaginationProps } from '../../store/api/pagination';
import type { LocalDesign } from '../../store/designs/localDesign';
import { DesignActions, type DesignOverlay } from './DesignActions';
import { HomeNotices } from './HomeNotices';

type DesignGridProps = DesignList & { designs: LocalDesign[] };

/** The selection outlasts its overlay, so that an action which led to Upgrade can continue after the purchase. */
type Selection = { designId: string; overlay: DesignOverlay | null };

export function DesignGrid({ designs, query }: DesignGridProps) {
  const navigation = useAppNavigation();
  const columnCount = useWindowColumnCount();
  const [selection, setSelection] = useState<Selection | null>(null);
  const selectedDesign = selection && designs.find(design => design.id === selection.designId);

  return (
    <>
      <PagedList
        {...getPaginationProps(query)}
        items={designs}
        numColumns={columnCount}
        keyExtractor={design => design.id}
        renderItem={design => (
          <DesignCard
            design={design}
            onPress={() => navigation.navigate('Designer', { designId: design.id })}
            onMenuPress={() => setSelection({ designId: design.id, overlay: 'menu' })}
          />
        )}
        ListHeaderComponent={HomeNotices}
        onRefresh={query.refetch}
      />
      {selectedDesign && (
        <DesignActions
          design={selectedDesign}
          overlay={selection.overlay}
          onOpen={overlay => setSelection({ ...selection, overlay })}
          onClose={() => setSelection({ ...selection, overlay: null })}
        />
      )}
    </>
  );
}
