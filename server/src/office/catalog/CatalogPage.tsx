import { formatProductTitle, isPlaceableProduct, type Product } from '@patiowright/core';
import { ButtonLink } from '../../web/ButtonLink';
import { Badge } from '../components/Badge';
import { EmptyState } from '../components/EmptyState';
import { FilterChips } from '../components/FilterChips';
import { OfficePage } from '../components/OfficePage';
import { SearchForm } from '../components/SearchForm';
import { Table } from '../components/Table';
import { appendQuery, buildProductPath, OFFICE_PATHS } from '../paths';
import { CATALOG_FILTER_IDS, CATALOG_FILTERS, type CatalogSearch } from './catalogSearch';
import { CATEGORY_LABELS, formatSize, formatUnitPrice } from './labels';

function ProductRow({ product }: { product: Product }) {
  return (
    <tr>
      <td>
        <div className="row">
          <a className="row-link" href={buildProductPath(product.sku)}>
            {formatProductTitle(product)}
          </a>
          {!product.active && <Badge label="Discontinued" tone="neutral" />}
        </div>
        <p className="caption">{product.sku}</p>
      </td>
      <td>{CATEGORY_LABELS[product.category]}</td>
      <td className="secondary">{isPlaceableProduct(product) ? formatSize(product) : '—'}</td>
      <td className="figure">{formatUnitPrice(product)}</td>
    </tr>
  );
}

function ProductTable({ products }: { products: Product[] }) {
  if (products.length === 0) {
    return (
      <EmptyState icon="search" title="No matching products" message="Try another name, brand, SKU or model number.">
        <ButtonLink href={OFFICE_PATHS.catalog} label="Show the whole catalog" />
      </EmptyState>
    );
  }
  return (
    <div className="card table-card">
      <Table
        label="Catalog"
        className="product-table"
        columns={['Name', 'Type', 'W × D × H']}
        figureColumns={['Price']}
      >
        {products.map(product => (
          <ProductRow key={product.sku} product={product} />
        ))}
      </Table>
    </div>
  );
}

/** `matches` are the products that match the search, before the filter. */
export function CatalogPage({ query, matches }: { query: CatalogSearch; matches: Product[] }) {
  const { search } = query;
  const chips = CATALOG_FILTER_IDS.map(filter => ({
    label: CATALOG_FILTERS[filter].label,
    count: matches.filter(CATALOG_FILTERS[filter].matchesProduct).length,
    href: appendQuery(OFFICE_PATHS.catalog, { search, filter }),
    isSelected: filter === query.filter,
  }));
  const actions = (
    <>
      <SearchForm
        action={OFFICE_PATHS.catalog}
        label="Search the catalog"
        placeholder="Name, SKU or model number"
        search={search}
      />
      <ButtonLink href={OFFICE_PATHS.newAddOn} label="New add-on" />
      <ButtonLink href={OFFICE_PATHS.newProduct} label="New product" icon="plus" variant="primary" />
    </>
  );
  return (
    <OfficePage sectionId="catalog" title="Catalog" actions={actions}>
      <FilterChips label="Filter" chips={chips} />
      <ProductTable products={matches.filter(CATALOG_FILTERS[query.filter].matchesProduct)} />
    </OfficePage>
  );
}
