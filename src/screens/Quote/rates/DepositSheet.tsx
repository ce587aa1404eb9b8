import { formatMoney, type QuoteTotals } from '@patiowright/core';
import { useController } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsContractor } from '../../../hooks/useIsContractor';
import type { WorkingQuoteProps } from '../useWorkingQuote';
import { useDepositForm } from './useDepositForm';

const MODE_OPTIONS = [
  { value: 'percent', label: 'Percent' },
  { value: 'amount', label: 'Fixed amount' },
];

const FIELD_PROPS = {
  percent: { label: 'Deposit percent', suffix: '%' },
  amount: { label: 'Deposit amount', prefix: '$', placeholder: '0.00' },
};

function describePayments({ totalCents, depositCents }: QuoteTotals): string {
  return `${formatMoney(depositCents)} up front, ${formatMoney(totalCents - depositCents)} later.`;
}

export function DepositSheet({ quote, onClose }: WorkingQuoteProps & { onClose: () => void }) {
  const isContractor = useIsContractor();
  const { form, totals, submitForm } = useDepositForm(quote, onClose);
  const { value: mode, onChange: setMode } = useController({ control: form.control, name: 'mode' }).field;

  return (
    <FormSheet
      title="Deposit"
      hasChanges={form.formState.isDirty}
      footer={<Button label="Set deposit" onPress={submitForm} />}
      onClose={onClose}
    >
      <SegmentedControl
        label="Deposit type"
        optionRole="radio"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      <FormTextField
        key={mode}
        {...FIELD_PROPS[mode]}
        control={form.control}
        name={mode}
        hint={totals && describePayments(totals)}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {isContractor && (
        <Banner
          tone="neutral"
          message="Several states cap a contractor’s deposit. If yours does, set a fixed amount."
        />
      )}
    </FormSheet>
  );
}
