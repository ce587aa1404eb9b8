import { listActivePlaceableProducts, type ItemGeometry, type PlaceableProduct } from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../components/Stack';
import { useCatalog } from '../../../hooks/useCatalog';
import { useIsLandscapeWindow } from '../../../hooks/useIsLandscapeWindow';
import { DockedSheet } from '../DockedSheet';
import { createAddStep } from '../drag/steps';
import type { DockedSheetProps } from '../sheetTypes';
import type { WorkspaceProps } from '../useWorkspace';
import { createReplacement } from './createReplacement';
import { DraggedProduct } from './DraggedProduct';
import { DRAG_HEADING, getAddHeading, getReplaceHeading } from './headings';
import { ProductBrowser } from './ProductBrowser';
import { listAlternatives } from './productFilter';
import { useProductDrag } from './useProductDrag';

type CatalogSheetProps = WorkspaceProps &
  DockedSheetProps & {
    maxHeight: number;
    /** Limits the catalog to this item's category, and replaces the item with the chosen product. */
    replacedItem?: ItemGeometry;
  };

/** During a drag the sheet shows only its header, which covers the action bar. */
const HEADER_HEIGHT = 60;
const ACTION_BAR_HEIGHT = 55;
/** On a tablet the kitchen stays in view above the sheet. */
const TABLET_HEIGHT = 760;

export function CatalogSheet({ workspace, maxHeight, replacedItem, onHeightChange, onClose }: CatalogSheetProps) {
  const { editor, selection, drag } = workspace;
  const catalog = useCatalog();
  const products = listActivePlaceableProducts(catalog);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(0);
  const { draggedProduct, touchPoint, dragHandlers } = useProductDrag(workspace);
  const expandedHeight = useIsLandscapeWindow() ? windowHeight : Math.min(maxHeight, TABLET_HEIGHT);
  const collapsedHeight = Math.max(HEADER_HEIGHT, ACTION_BAR_HEIGHT + insets.bottom);
  const height = draggedProduct ? collapsedHeight : expandedHeight;

  const placeProduct = (product: PlaceableProduct) => {
    if (replacedItem) {
      const change = { itemId: replacedItem.item.id, productSku: product.sku };
      const { commands, undoMessage } = createReplacement(editor.spec, change, catalog);
      editor.applyEdit(commands, { undoMessage, onApplied: onClose });
      return;
    }
    workspace.commitStep(
      createAddStep(editor.spec, product, { sectionId: selection.section.id, side: selection.side }),
    );
  };

  const heading = replacedItem ? getReplaceHeading(replacedItem.product) : getAddHeading(editor.spec, selection);
  return (
    <>
      <DockedSheet
        {...(draggedProduct ? DRAG_HEADING : heading)}
        heightRatio={height / windowHeight}
        maxHeightRatio={1}
        // A height of 0 brings back the elevation, on which the product can be dropped.
        onHeightChange={sheetHeight => onHeightChange(draggedProduct ? 0 : sheetHeight)}
        isScrollable={false}
        isPadded={false}
        onClose={onClose}
      >
        {/* The list keeps its height in the collapsed sheet, or it would recycle the card that holds the gesture. */}
        <Column
          isFlexible
          // A change of opacity would otherwise reparent the native list, and iOS then cancels the touch on its card.
          collapsable={false}
          onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
          style={draggedProduct && [styles.hidden, { minHeight: contentHeight }]}
        >
          <ProductBrowser
            products={replacedItem ? listAlternatives(products, replacedItem.product) : products}
            markupPct={editor.markupPct}
            isReplacing={replacedItem !== undefined}
            dragHandlers={dragHandlers}
            onSelect={placeProduct}
          />
        </Column>
      </DockedSheet>
      {draggedProduct && <DraggedProduct product={draggedProduct} touchPoint={touchPoint} drag={drag} />}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
