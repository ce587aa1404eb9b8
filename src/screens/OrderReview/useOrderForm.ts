import { zodResolver } from '@hookform/resolvers/zod';
import { orderFieldsSchema, type Order, type OrderFields, type Quote } from '@patiowright/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useMe } from '../../hooks/useMe';
import { useServices } from '../../services/ServicesContext';
import { useSubmitOrderMutation } from '../../store/api/ordersApi';
import { useAppDispatch } from '../../store/hooks';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { requestNotifications } from '../../store/push/pushThunks';
import { describeExistingOrder } from './describeExistingOrder';

export type OrderFormState = {
  form: UseFormReturn<z.input<typeof orderFieldsSchema>, unknown, OrderFields>;
  submitForm: () => void;
};

export function useOrderForm(quote: Quote, onSubmitted: (order: Order) => void): OrderFormState {
  const dispatch = useAppDispatch();
  const { createUuid, haptics } = useServices();
  const { displayName } = useMe().user;
  const [orderId] = useState(createUuid);
  const [submitOrder] = useSubmitOrderMutation();

  const { client } = quote.snapshot;
  const shippingAddress = {
    name: client?.name ?? displayName ?? '',
    address: client?.siteAddress ?? '',
    phone: client?.phone ?? '',
  };
  const form = useForm({ defaultValues: { shippingAddress, note: '' }, resolver: zodResolver(orderFieldsSchema) });

  async function sendOrder(fields: OrderFields): Promise<void> {
    const { data: order, error } = await submitOrder({ ...fields, id: orderId, quoteId: quote.id });
    if (!order) {
      form.setError('root', { message: getErrorMessage(error) });
    } else if (order.id !== orderId) {
      form.setError('root', { message: describeExistingOrder(order) });
    } else {
      haptics.playSuccess();
      onSubmitted(order);
      void dispatch(requestNotifications());
    }
  }

  return { form, submitForm: () => form.handleSubmit(sendOrder)() };
}
