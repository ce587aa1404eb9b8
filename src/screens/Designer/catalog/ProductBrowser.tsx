import type { PlaceableProduct } from '@patiowright/core';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { MAX_SHEET_WIDTH } from '../../../constants/layout';
import { CategoryChips } from './CategoryChips';
import { ProductCard, type ProductCardOptions } from './ProductCard';
import { createFilter, filterProducts, listActiveCategories, listBrands } from './productFilter';
import { ProductFilterBar } from './ProductFilterBar';

type ProductBrowserProps = ProductCardOptions & { products: PlaceableProduct[] };

const COLUMN_COUNTS = { phone: 2, tablet: 3 };

export function ProductBrowser({ products, ...cardOptions }: ProductBrowserProps) {
  const { width: windowWidth } = useWindowDimensions();
  const [filter, setFilter] = useState(createFilter(cardOptions.isReplacing ? null : 'cooking'));
  const categories = listActiveCategories(filter);

  return (
    <>
      <ProductFilterBar filter={filter} brands={listBrands(products, filter)} onChange={setFilter} />
      <PagedList
        // A new key returns the list to its top.
        key={[filter.brand, ...categories].join()}
        items={filterProducts(products, filter)}
        numColumns={windowWidth < MAX_SHEET_WIDTH ? COLUMN_COUNTS.phone : COLUMN_COUNTS.tablet}
        keyExtractor={product => product.sku}
        renderItem={product => <ProductCard {...cardOptions} product={product} />}
        ListHeaderComponent={
          categories.length > 1 ? (
            <CategoryChips
              categories={categories}
              value={filter.category}
              onChange={category => setFilter({ ...filter, category })}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            isInline
            icon="magnify"
            title="No matching products"
            message="Try another word or brand."
            secondaryAction={{ label: 'Clear filters', onPress: () => setFilter(createFilter(filter.tab)) }}
          />
        }
      />
    </>
  );
}
