import { FormTextField } from '../../components/FormTextField';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { CompanyFieldsProps } from './useCompanyForm';

const TERMS_LINE_COUNT = 6;
const PERCENT_FIELDS = [
  { name: 'defaults.markupPct', label: 'Markup' },
  { name: 'defaults.taxPct', label: 'Tax' },
  { name: 'defaults.depositPct', label: 'Deposit' },
] as const;

export function QuoteDefaultFields({ form: { control }, isReadOnly }: CompanyFieldsProps) {
  return (
    <>
      <Column gap="xsmall">
        <SectionHeading title="Quote defaults" />
        <Text variant="caption" color="textSecondary">
          Your team’s new designs start with these percents. Clients never see the markup.
        </Text>
      </Column>
      <Row align="flex-start">
        {PERCENT_FIELDS.map(field => (
          <FormTextField
            key={field.name}
            {...field}
            control={control}
            suffix="%"
            inputMode="decimal"
            enterKeyHint="done"
            readOnly={isReadOnly}
            selectTextOnFocus
            isFlexible
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="company.terms"
        label="Terms"
        hint="Printed above the signature line: payment schedule, warranty, what’s not included."
        readOnly={isReadOnly}
        multiline
        numberOfLines={TERMS_LINE_COUNT}
      />
    </>
  );
}
