import { applyMarkup, formatMoney } from '@patiowright/core';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { getNextKeyProps } from '../../../components/fieldProps';
import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { Row } from '../../../components/Stack';
import { useCustomLineForm, type CustomLineFormOptions } from './useCustomLineForm';

const KIND_LABELS = {
  charge: { title: 'Custom line', price: 'Price each', add: 'Add line' },
  discount: { title: 'Discount', price: 'Amount off', add: 'Add discount' },
};

export function CustomLineSheet(options: CustomLineFormOptions) {
  const { quote, kind, line, onClose } = options;
  const { form, lineCents = 0, submitForm, removeLine } = useCustomLineForm(options);
  const { control, setFocus, formState } = form;
  const { markupPct } = quote.settings;
  const labels = KIND_LABELS[kind];
  const hasQuantity = kind === 'charge' || (line !== undefined && line.qty !== 1);

  const footer = (
    <Row>
      {line && <Button label="Remove" variant="destructive" isFlexible onPress={() => removeLine(line)} />}
      <Button label={line ? 'Update' : labels.add} isFlexible onPress={submitForm} />
    </Row>
  );
  return (
    <FormSheet title={labels.title} hasChanges={formState.isDirty} footer={footer} onClose={onClose}>
      <FormTextField
        {...getNextKeyProps(() => setFocus(hasQuantity ? 'qty' : 'unitCents'))}
        control={control}
        name="description"
        label="Description"
        placeholder="What it’s for"
      />
      <Row gap="medium" align="flex-start">
        {hasQuantity && (
          <FormTextField
            {...getNextKeyProps(() => setFocus('unitCents'))}
            control={control}
            name="qty"
            label="Quantity"
            inputMode="decimal"
            selectTextOnFocus
            isFlexible
          />
        )}
        <FormTextField
          control={control}
          name="unitCents"
          label={labels.price}
          hint={markupPct > 0 ? 'Before markup' : undefined}
          prefix="$"
          placeholder="0.00"
          inputMode="decimal"
          enterKeyHint="done"
          isFlexible
          onSubmitEditing={submitForm}
        />
      </Row>
      <Divider />
      <KeyValueRow
        label={markupPct > 0 ? 'Client sees' : 'Line total'}
        note={markupPct > 0 ? 'with markup' : undefined}
        value={`${formatMoney(applyMarkup(lineCents, markupPct))}${kind === 'discount' ? ' off' : ''}`}
        isEmphasized
      />
    </FormSheet>
  );
}
