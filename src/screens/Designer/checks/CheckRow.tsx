import {
  findItem,
  findSection,
  getPlaceableProduct,
  getProductLabel,
  getSectionTitle,
  type DesignIssue,
} from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../constants/layout';
import { useCatalog } from '../../../hooks/useCatalog';
import type { KitchenSelection } from '../../../scene/interaction/types';
import { ProductThumbnail, THUMBNAIL_SIZE } from '../ProductThumbnail';
import type { DesignEditor } from '../useDesignEditor';

type CheckRowProps = { editor: DesignEditor; warning: DesignIssue; onShow: (selection: KitchenSelection) => void };

/** Where ListRow's text starts, after its padding and the image. */
const TEXT_INSET = SPACING.large + THUMBNAIL_SIZE + SPACING.medium;

export function CheckRow({ editor, warning, onShow }: CheckRowProps) {
  const catalog = useCatalog();
  const { spec } = editor;
  const { message, sectionId, itemId, suggestedFix } = warning;
  const section = sectionId === undefined ? undefined : findSection(spec, sectionId);
  const item = itemId === undefined ? undefined : findItem(spec, itemId)?.item;
  const product = item && getPlaceableProduct(catalog, item.productSku);
  const location = [product && getProductLabel(product), section && getSectionTitle(spec, section)]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <ListRow
        aria-label={message}
        accessibilityHint={section && `Shows it in the kitchen: ${location}`}
        title={location || 'Whole kitchen'}
        subtitle={message}
        leading={
          <View aria-hidden style={styles.leading}>
            {product ? <ProductThumbnail product={product} /> : <IconTile icon="alert-outline" tone="warning" />}
          </View>
        }
        trailingIcon={section ? 'crosshairs-gps' : null}
        onPress={
          section &&
          (() => onShow(item ? { kind: 'item', itemId: item.id } : { kind: 'section', sectionId: section.id }))
        }
      />
      {suggestedFix && !editor.isReadOnly && (
        <View style={styles.fix}>
          <Chip
            label={suggestedFix.label}
            icon="auto-fix"
            tone="primary"
            onPress={() => editor.applyEdit(suggestedFix.commands)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { alignItems: 'center', width: THUMBNAIL_SIZE },
  fix: {
    alignItems: 'flex-start',
    marginTop: -SPACING.small,
    marginLeft: TEXT_INSET,
    marginRight: SPACING.large,
    marginBottom: SPACING.small,
  },
});
