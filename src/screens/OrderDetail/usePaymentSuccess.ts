import type { OrderStatus } from '@patiowright/core';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Returns whether the server has confirmed the deposit since the screen opened, and plays a haptic when it does. */
export function usePaymentSuccess(status: OrderStatus): boolean {
  const { haptics } = useServices();
  const [initialStatus] = useState(status);
  const isJustPaid = initialStatus === 'submitted' && status === 'depositPaid';

  useEffect(() => {
    if (isJustPaid) {
      haptics.playSuccess();
    }
  }, [isJustPaid, haptics]);

  return isJustPaid;
}
