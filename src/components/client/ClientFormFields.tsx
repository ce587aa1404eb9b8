import { EMAIL_FIELD_PROPS, getNextKeyProps, PHONE_FIELD_PROPS } from '../fieldProps';
import { FormTextField } from '../FormTextField';
import type { ClientForm } from './useClientForm';

/** Autofill is off, because it would offer the user's own details in place of the client's. */
export function ClientFormFields({ form: { control, setFocus } }: Pick<ClientForm, 'form'>) {
  return (
    <>
      <FormTextField
        {...getNextKeyProps(() => setFocus('phone'))}
        control={control}
        name="name"
        label="Name"
        placeholder="Person, family or business"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        {...PHONE_FIELD_PROPS}
        {...getNextKeyProps(() => setFocus('email'))}
        control={control}
        name="phone"
        autoComplete="off"
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...getNextKeyProps(() => setFocus('siteAddress'))}
        control={control}
        name="email"
        autoComplete="off"
      />
      <FormTextField
        {...getNextKeyProps(() => setFocus('notes'))}
        control={control}
        name="siteAddress"
        label="Site address"
        placeholder="Street, city, state and ZIP"
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField control={control} name="notes" label="Notes" hint="Only your team sees these." multiline />
    </>
  );
}
