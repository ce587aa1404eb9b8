import type { Order } from '@patiowright/core';

export type OrderSheetProps = { order: Order; isOpen: boolean; onClose: () => void };
