import type { PlaceableProduct } from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DropdownChip } from '../../../components/DropdownChip';
import { EmptyState } from '../../../components/EmptyState';
import { OptionSheet } from '../../../components/OptionSheet';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { Column, Row } from '../../../components/Stack';
import { Tabs } from '../../../components/Tabs';
import { MAX_SHEET_WIDTH, SCREEN_PADDING, SPACING } from '../../../constants/layout';
import { ProductCard, type ProductCardOptions } from './ProductCard';
import { CATALOG_TABS, listBrands, matchesSearch, type CatalogTab } from './productFilter';

type ProductBrowserProps = ProductCardOptions & { products: PlaceableProduct[] };

const TAB_OPTIONS = CATALOG_TABS.map(tab => ({ value: tab, label: tab.label }));
const ALL_BRANDS_OPTION = { value: null, label: 'All brands' };
const COLUMN_COUNTS = { phone: 2, tablet: 3 };

export function ProductBrowser({ products, ...cardOptions }: ProductBrowserProps) {
  const { width: windowWidth } = useWindowDimensions();
  const [tab, setTab] = useState<CatalogTab | null>(cardOptions.isReplacing ? null : CATALOG_TABS[0]);
  const [searchText, setSearchText] = useState('');
  const [brand, setBrand] = useState<string | null>(null);
  const [isBrandSheetOpen, setIsBrandSheetOpen] = useState(false);

  // A search covers every category, so no tab is active during one.
  const activeTab = searchText.trim() === '' ? tab : null;
  const matches = products.filter(product =>
    activeTab ? activeTab.categories.includes(product.category) : matchesSearch(product, searchText),
  );

  const resetFilters = (nextTab: CatalogTab | null) => {
    setTab(nextTab);
    setSearchText('');
    setBrand(null);
  };

  return (
    <>
      <Column gap="small" style={styles.filters}>
        {tab && (
          <Tabs<CatalogTab | null> label="Categories" options={TAB_OPTIONS} value={activeTab} onChange={resetFilters} />
        )}
        <Row>
          <SearchField
            label="Search products"
            placeholder="Search"
            value={searchText}
            onChangeText={setSearchText}
            isFlexible
          />
          <DropdownChip
            label={brand ?? ALL_BRANDS_OPTION.label}
            isActive={brand !== null}
            onPress={() => setIsBrandSheetOpen(true)}
          />
        </Row>
      </Column>
      <PagedList
        // A new key returns the list to its top.
        key={`${activeTab?.label}/${brand}`}
        items={matches.filter(product => brand === null || product.brand === brand)}
        numColumns={windowWidth < MAX_SHEET_WIDTH ? COLUMN_COUNTS.phone : COLUMN_COUNTS.tablet}
        keyExtractor={product => product.sku}
        renderItem={product => <ProductCard {...cardOptions} product={product} />}
        ListEmptyComponent={
          <EmptyState
            isInline
            icon="magnify"
            title="No matching products"
            message="Try another word or brand."
            secondaryAction={{ label: 'Clear filters', onPress: () => resetFilters(tab) }}
          />
        }
      />
      <OptionSheet<string | null>
        isOpen={isBrandSheetOpen}
        title="Brand"
        options={[ALL_BRANDS_OPTION, ...listBrands(matches).map(name => ({ value: name, label: name }))]}
        value={brand}
        onChange={setBrand}
        onClose={() => setIsBrandSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xsmall } });
