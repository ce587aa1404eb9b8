import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DropdownChip } from '../../../components/DropdownChip';
import type { Option } from '../../../components/option';
import { OptionSheet } from '../../../components/OptionSheet';
import { SearchField } from '../../../components/SearchField';
import { Column, Row } from '../../../components/Stack';
import { Tabs } from '../../../components/Tabs';
import { SCREEN_PADDING, SPACING } from '../../../constants/layout';
import { createFilter, getActiveTab, type CatalogTab, type ProductFilter } from './productFilter';

type ProductFilterBarProps = { filter: ProductFilter; brands: string[]; onChange: (filter: ProductFilter) => void };

const TAB_OPTIONS: Option<CatalogTab>[] = [
  { value: 'cooking', label: 'Cooking' },
  { value: 'refrigeration', label: 'Refrigeration' },
  { value: 'sinks', label: 'Sinks' },
  { value: 'storage', label: 'Doors & storage' },
  { value: 'utilities', label: 'Electrical & gas' },
];
const ALL_BRANDS_OPTION = { value: null, label: 'All brands' };

export function ProductFilterBar({ filter, brands, onChange }: ProductFilterBarProps) {
  const [isBrandSheetOpen, setIsBrandSheetOpen] = useState(false);
  return (
    <Column gap="small" style={[styles.bar, !filter.tab && styles.barWithoutTabs]}>
      {filter.tab && (
        <Tabs
          label="Categories"
          options={TAB_OPTIONS}
          value={getActiveTab(filter)}
          onChange={tab => onChange(createFilter(tab))}
        />
      )}
      <Row>
        <SearchField
          label="Search products"
          placeholder="Search"
          value={filter.searchText}
          onChangeText={searchText => onChange({ ...filter, searchText })}
          isFlexible
        />
        <DropdownChip
          label={filter.brand ?? ALL_BRANDS_OPTION.label}
          isActive={filter.brand !== null}
          onPress={() => setIsBrandSheetOpen(true)}
        />
      </Row>
      <OptionSheet
        isOpen={isBrandSheetOpen}
        title="Brand"
        options={[ALL_BRANDS_OPTION, ...brands.map(brand => ({ value: brand, label: brand }))]}
        value={filter.brand}
        onChange={brand => onChange({ ...filter, brand })}
        onClose={() => setIsBrandSheetOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xsmall },
  barWithoutTabs: { paddingTop: SPACING.small },
});
