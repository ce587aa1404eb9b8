import { useWatch } from 'react-hook-form';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ADDRESS_FIELD_PROPS, EMAIL_FIELD_PROPS, getNextKeyProps, PHONE_FIELD_PROPS } from '../fieldProps';
import { FormFieldRow } from '../FormFieldRow';
import { ListSection } from '../ListSection';
import { Column } from '../Stack';
import { IconAvatar } from './IconAvatar';
import type { ClientForm } from './useClientForm';

type ClientFieldsProps = Pick<ClientForm, 'form'>;

/** Autofill is off, because it would offer the user's own details in place of the client's. */
export function ClientFormFields({ form }: ClientFieldsProps) {
  const { control, setFocus } = form;
  return (
    <Column gap="medium">
      <Card>
        <FormFieldRow
          {...getNextKeyProps(() => setFocus('phone'))}
          control={control}
          name="name"
          label="Name"
          leading={<NameAvatar form={form} />}
          placeholder="Person or business"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          multiline
        />
      </Card>
      <ListSection title="Contact">
        <FormFieldRow
          {...PHONE_FIELD_PROPS}
          {...getNextKeyProps(() => setFocus('email'))}
          control={control}
          name="phone"
          autoComplete="off"
        />
        <FormFieldRow
          {...EMAIL_FIELD_PROPS}
          {...getNextKeyProps(() => setFocus('siteAddress'))}
          control={control}
          name="email"
          placeholder="Add an email address"
          autoComplete="off"
        />
      </ListSection>
      <ListSection title="The job">
        <FormFieldRow
          {...ADDRESS_FIELD_PROPS}
          {...getNextKeyProps(() => setFocus('notes'))}
          control={control}
          name="siteAddress"
          label="Site address"
          autoComplete="off"
        />
        <FormFieldRow
          control={control}
          name="notes"
          label="Notes"
          icon="note-text-outline"
          placeholder="Only your team sees these"
          multiline
        />
      </ListSection>
    </Column>
  );
}

function NameAvatar({ form: { control } }: ClientFieldsProps) {
  const name = useWatch({ control, name: 'name' }).trim();
  return name ? <Avatar name={name} size="large" /> : <IconAvatar icon="account-outline" size="large" />;
}
