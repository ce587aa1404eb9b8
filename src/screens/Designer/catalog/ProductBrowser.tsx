import type { PlaceableProduct } from '@patiowright/core';
import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { CategoryChips } from './CategoryChips';
import { ProductCard, type ProductCardOptions } from './ProductCard';
import { createFilter, filterProducts, listActiveCategories, listBrands } from './productFilter';
import { ProductFilterBar } from './ProductFilterBar';
import { useProductColumnCount } from './useProductColumnCount';

type ProductBrowserProps = ProductCardOptions & { products: PlaceableProduct[] };

export function ProductBrowser({ products, onSelect, ...cardOptions }: ProductBrowserProps) {
  const selectProduct = useStableCallback(onSelect);
  const columnCount = useProductColumnCount();
  const [filter, setFilter] = useState(createFilter(cardOptions.isReplacing ? null : 'cooking'));
  const categories = listActiveCategories(filter);

  return (
    <>
      <ProductFilterBar filter={filter} brands={listBrands(products, filter)} onChange={setFilter} />
      <PagedList
        // A new key returns the list to its top.
        key={[filter.brand, ...categories].join()}
        items={filterProducts(products, filter)}
        numColumns={columnCount}
        keyExtractor={product => product.sku}
        renderItem={product => <ProductCard {...cardOptions} product={product} onSelect={selectProduct} />}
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
            tone="neutral"
            title="No matching products"
            message="Try another word or brand."
            secondaryAction={{ label: 'Clear filters', onPress: () => setFilter(createFilter(filter.tab)) }}
          />
        }
      />
    </>
  );
}
