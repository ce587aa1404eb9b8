import { ORDER_STATUS_LABELS, ORDER_STATUSES, type OrderStatus } from '@patiowright/core';
import { Chip } from '../../components/Chip';
import { HorizontalScroll } from '../../components/HorizontalScroll';

/** An undefined status selects all orders. */
type StatusFilterProps = { selectedStatus?: OrderStatus; onChange: (status?: OrderStatus) => void };

export function StatusFilter({ selectedStatus, onChange }: StatusFilterProps) {
  return (
    <HorizontalScroll role="radiogroup" aria-label="Filter by status">
      {[undefined, ...ORDER_STATUSES].map(status => (
        <Chip
          key={status ?? 'all'}
          role="radio"
          label={status ? ORDER_STATUS_LABELS[status] : 'All'}
          isSelected={status === selectedStatus}
          onPress={() => onChange(status)}
        />
      ))}
    </HorizontalScroll>
  );
}
