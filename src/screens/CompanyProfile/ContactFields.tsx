import {
  ADDRESS_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  getNextKeyProps,
  PHONE_FIELD_PROPS,
} from '../../components/fieldProps';
import { FormFieldRow } from '../../components/FormFieldRow';
import { ListSection } from '../../components/ListSection';
import type { CompanyFieldsProps } from './useCompanyForm';

const FIELDS = [
  { name: 'company.phone', ...PHONE_FIELD_PROPS, autoComplete: 'tel' },
  { name: 'company.email', ...EMAIL_FIELD_PROPS, placeholder: 'Add an email address', autoComplete: 'email' },
  {
    name: 'company.website',
    label: 'Website',
    icon: 'web',
    placeholder: 'Add a website',
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  { name: 'company.address', ...ADDRESS_FIELD_PROPS, autoComplete: 'street-address' },
] as const;

export function ContactFields({ form: { control, setFocus }, isReadOnly }: CompanyFieldsProps) {
  return (
    <ListSection title="Contact">
      {FIELDS.map((field, index) => (
        <FormFieldRow
          key={field.name}
          {...field}
          {...getNextKeyProps(() => setFocus(FIELDS.at(index + 1)?.name ?? 'defaults.markupPct'))}
          control={control}
          readOnly={isReadOnly}
        />
      ))}
    </ListSection>
  );
}
