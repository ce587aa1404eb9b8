import { FormFieldRow } from '../../components/FormFieldRow';
import { ListSection } from '../../components/ListSection';
import { PercentRow } from './PercentRow';
import type { CompanyFieldsProps } from './useCompanyForm';

export function QuoteDefaultFields(fieldsProps: CompanyFieldsProps) {
  return (
    <>
      <ListSection title="New designs start with">
        <PercentRow
          {...fieldsProps}
          name="markupPct"
          label="Markup"
          description="Clients never see it"
          icon="trending-up"
        />
        <PercentRow {...fieldsProps} name="taxPct" label="Tax" description="Your sales tax" icon="bank-outline" />
        <PercentRow
          {...fieldsProps}
          name="depositPct"
          label="Deposit"
          description="Due up front"
          icon="credit-card-outline"
        />
      </ListSection>
      <ListSection title="Above the signature line">
        <FormFieldRow
          control={fieldsProps.form.control}
          name="company.terms"
          label="Terms"
          icon="file-sign"
          placeholder="Payments, warranty, exclusions"
          readOnly={fieldsProps.isReadOnly}
          multiline
        />
      </ListSection>
    </>
  );
}
