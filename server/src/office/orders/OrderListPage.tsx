import { ORDER_STATUS_LABELS, ORDER_STATUSES } from '@patiowright/core';
import { ButtonLink } from '../../web/ButtonLink';
import { EmptyState } from '../components/EmptyState';
import { FilterChips } from '../components/FilterChips';
import { OfficePage } from '../components/OfficePage';
import { Pagination } from '../components/Pagination';
import { SearchForm } from '../components/SearchForm';
import { appendQuery, OFFICE_PATHS } from '../paths';
import { getOrderCount, type OrderSearch, type OrderSearchResult } from './orderSearch';
import { OrderTable } from './OrderTable';

function EmptyOrderList({ query }: { query: OrderSearch }) {
  if (!query.search && !query.status) {
    return (
      <EmptyState icon="box" title="No orders yet" message="An order appears here as soon as a buyer submits it." />
    );
  }
  return (
    <EmptyState icon="search" title="No matching orders" message="Try another status, name or order number.">
      <ButtonLink href={OFFICE_PATHS.orders} label="Show all orders" />
    </EmptyState>
  );
}

export function OrderListPage({ query, orders, statusCounts, range }: OrderSearchResult & { query: OrderSearch }) {
  const { search } = query;
  const chips = [undefined, ...ORDER_STATUSES].map(status => ({
    label: status ? ORDER_STATUS_LABELS[status] : 'All',
    count: getOrderCount(statusCounts, status),
    href: appendQuery(OFFICE_PATHS.orders, { search, status }),
    isSelected: status === query.status,
  }));
  const searchForm = (
    <SearchForm
      action={OFFICE_PATHS.orders}
      label="Search orders"
      placeholder="Number, name or address"
      search={search}
    />
  );
  return (
    <OfficePage sectionId="orders" title="Orders" actions={searchForm}>
      <FilterChips label="Status" chips={chips} />
      {orders.length > 0 ? <OrderTable orders={orders} /> : <EmptyOrderList query={query} />}
      <Pagination path={OFFICE_PATHS.orders} query={query} range={range} />
    </OfficePage>
  );
}
