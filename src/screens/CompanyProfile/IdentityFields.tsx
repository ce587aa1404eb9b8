import { getNextKeyProps } from '../../components/fieldProps';
import { FormFieldRow } from '../../components/FormFieldRow';
import { ListSection } from '../../components/ListSection';
import type { CompanyFieldsProps } from './useCompanyForm';

export function IdentityFields({ form: { control, setFocus }, isReadOnly }: CompanyFieldsProps) {
  return (
    <ListSection title="Business">
      <FormFieldRow
        {...getNextKeyProps(() => setFocus('company.licenseNumber'))}
        control={control}
        name="company.name"
        label="Company name"
        icon="storefront-outline"
        placeholder="As your clients know it"
        autoCapitalize="words"
        autoComplete="organization"
        readOnly={isReadOnly}
      />
      <FormFieldRow
        {...getNextKeyProps(() => setFocus('company.phone'))}
        control={control}
        name="company.licenseNumber"
        label="License number"
        icon="license"
        placeholder="Your contractor’s license"
        autoCapitalize="characters"
        autoCorrect={false}
        readOnly={isReadOnly}
      />
    </ListSection>
  );
}
