import { getNextKeyProps, PHONE_FIELD_PROPS } from '../../components/fieldProps';
import { FormTextField } from '../../components/FormTextField';
import { SectionHeading } from '../../components/SectionHeading';
import { useIsContractor } from '../../hooks/useIsContractor';
import type { OrderFormState } from './useOrderForm';

export function ShippingFields({ form: { control, setFocus } }: Pick<OrderFormState, 'form'>) {
  // Autofill offers the user's own details, which are wrong for a contractor who ships to a client.
  const isOwnAddress = !useIsContractor();
  return (
    <>
      <SectionHeading title="Ship to" />
      <FormTextField
        {...getNextKeyProps(() => setFocus('shippingAddress.address'))}
        control={control}
        name="shippingAddress.name"
        label="Name"
        autoCapitalize="words"
        autoComplete={isOwnAddress ? 'name' : 'off'}
        autoCorrect={false}
      />
      <FormTextField
        {...getNextKeyProps(() => setFocus('shippingAddress.phone'))}
        control={control}
        name="shippingAddress.address"
        label="Address"
        placeholder="Street, city, state and ZIP"
        autoCapitalize="words"
        autoComplete={isOwnAddress ? 'street-address' : 'off'}
      />
      <FormTextField
        {...PHONE_FIELD_PROPS}
        {...getNextKeyProps(() => setFocus('note'))}
        control={control}
        name="shippingAddress.phone"
        hint="For scheduling the delivery."
        autoComplete={isOwnAddress ? 'tel' : 'off'}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note for the manufacturer"
        placeholder="Optional: gate width, access, timing"
        multiline
      />
    </>
  );
}
