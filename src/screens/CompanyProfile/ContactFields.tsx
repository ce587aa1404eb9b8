import { EMAIL_FIELD_PROPS, getNextKeyProps, PHONE_FIELD_PROPS } from '../../components/fieldProps';
import { FormTextField } from '../../components/FormTextField';
import type { CompanyFieldsProps } from './useCompanyForm';

const FIELDS = [
  { name: 'company.name', label: 'Company name', autoCapitalize: 'words', autoComplete: 'organization' },
  { name: 'company.phone', ...PHONE_FIELD_PROPS, autoComplete: 'tel' },
  { name: 'company.email', ...EMAIL_FIELD_PROPS, autoComplete: 'email' },
  { name: 'company.website', label: 'Website', inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  { name: 'company.address', label: 'Address', autoCapitalize: 'words', autoComplete: 'street-address' },
  { name: 'company.licenseNumber', label: 'License number', autoCapitalize: 'characters', autoCorrect: false },
] as const;

export function ContactFields({ form: { control, setFocus }, isReadOnly }: CompanyFieldsProps) {
  return FIELDS.map((field, index) => (
    <FormTextField
      key={field.name}
      {...field}
      {...getNextKeyProps(() => setFocus(FIELDS.at(index + 1)?.name ?? 'company.terms'))}
      control={control}
      readOnly={isReadOnly}
    />
  ));
}
