import { isDeliveryIncluded, type Order } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import { FormFooter } from '../../components/FormFooter';
import { TwoColumnScreen } from '../../components/TwoColumnScreen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ChargesCard } from './ChargesCard';
import { DeliveryNotice } from './DeliveryNotice';
import { QuoteCard } from './QuoteCard';
import { QuoteWarnings } from './QuoteWarnings';
import { ReviewHeader } from './ReviewHeader';
import { ShippingFields } from './ShippingFields';
import { useDeliveryOffer } from './useDeliveryOffer';
import { useOrderForm } from './useOrderForm';
import type { OrderReview } from './useOrderReview';

type OrderFormProps = OrderReview & {
  onQuoteReplaced: (quoteId: string) => void;
  onSubmitted: (order: Order) => void;
};

export function OrderForm({ quote, activeOrder, onQuoteReplaced, onSubmitted }: OrderFormProps) {
  const navigation = useAppNavigation();
  const { form, submitForm } = useOrderForm(quote, onSubmitted);
  const deliveryOffer = useDeliveryOffer(quote, onQuoteReplaced);

  return (
    <TwoColumnScreen
      header={<ReviewHeader />}
      footer={
        <FormFooter
          control={form.control}
          label="Submit order"
          isDisabled={deliveryOffer?.isAdding}
          onPress={submitForm}
        />
      }
      first={
        <>
          <QuoteCard quote={quote} />
          {activeOrder && (
            <Banner
              message={`This design already has order ${activeOrder.number}. This would be a second kitchen.`}
              action={{ label: 'View', onPress: () => navigation.navigate('OrderDetail', { orderId: activeOrder.id }) }}
            />
          )}
          <QuoteWarnings quote={quote} />
          {!isDeliveryIncluded(quote.snapshot) && <DeliveryNotice offer={deliveryOffer} />}
        </>
      }
      second={
        <>
          <ChargesCard price={quote.snapshot.price} />
          <ShippingFields form={form} />
          <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
        </>
      }
    />
  );
}
