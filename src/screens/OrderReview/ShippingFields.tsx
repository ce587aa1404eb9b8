import { ADDRESS_FIELD_PROPS, getNextKeyProps, PHONE_FIELD_PROPS } from '../../components/fieldProps';
import { FormFieldRow } from '../../components/FormFieldRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useIsContractor } from '../../hooks/useIsContractor';
import type { OrderFormState } from './useOrderForm';

export function ShippingFields({ form: { control, setFocus } }: Pick<OrderFormState, 'form'>) {
  // Autofill offers the user's own details, which are wrong for a contractor who ships to a client.
  const isOwnAddress = !useIsContractor();
  return (
    <>
      <SectionHeading title="Ship to" />
      <ListGroup>
        <FormFieldRow
          {...getNextKeyProps(() => setFocus('shippingAddress.address'))}
          control={control}
          name="shippingAddress.name"
          label="Name"
          icon="account-outline"
          autoCapitalize="words"
          autoComplete={isOwnAddress ? 'name' : 'off'}
          autoCorrect={false}
        />
        <FormFieldRow
          {...ADDRESS_FIELD_PROPS}
          {...getNextKeyProps(() => setFocus('shippingAddress.phone'))}
          control={control}
          name="shippingAddress.address"
          autoComplete={isOwnAddress ? 'street-address' : 'off'}
        />
        <FormFieldRow
          {...PHONE_FIELD_PROPS}
          {...getNextKeyProps(() => setFocus('note'))}
          control={control}
          name="shippingAddress.phone"
          hint="For scheduling the delivery."
          autoComplete={isOwnAddress ? 'tel' : 'off'}
        />
        <FormFieldRow
          control={control}
          name="note"
          label="Note for the manufacturer"
          icon="note-text-outline"
          placeholder="Optional: gate width, timing"
          multiline
        />
      </ListGroup>
    </>
  );
}
