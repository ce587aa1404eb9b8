import { zodResolver } from '@hookform/resolvers/zod';
import {
  applyQuoteSettingsPatch,
  calculateLineCents,
  customLineSchema,
  moneyTextSchema,
  quantityTextSchema,
  validateQuoteSettings,
  type CustomLine,
  type QuoteLine,
} from '@patiowright/core';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useCatalog } from '../../../hooks/useCatalog';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';
import { formatMoneyInput } from '../formatMoneyInput';
import type { WorkingQuoteProps } from '../useWorkingQuote';

/** A phone's decimal keypad has no minus sign, so a discount is typed as a positive amount. */
export type LineKind = 'charge' | 'discount';

export type CustomLineFormOptions = WorkingQuoteProps & {
  kind: LineKind;
  /** Undefined for a new line. */
  line: QuoteLine | undefined;
  onClose: () => void;
};

const priceFieldsSchema = z.object({
  qty: quantityTextSchema.pipe(customLineSchema.shape.qty),
  unitCents: moneyTextSchema.pipe(customLineSchema.shape.unitCents),
});
const lineFormSchema = customLineSchema.extend(priceFieldsSchema.shape);

type LineFormValues = z.input<typeof lineFormSchema>;

type CustomLineForm = {
  form: UseFormReturn<LineFormValues, unknown, CustomLine>;
  /** The typed quantity times the typed price, while both are valid. */
  lineCents: number | undefined;
  submitForm: () => void;
  removeLine: (line: QuoteLine) => void;
};

function getDefaultValues(kind: LineKind, line: CustomLine | undefined): LineFormValues {
  if (line) {
    return { description: line.description, qty: String(line.qty), unitCents: formatMoneyInput(line.unitCents) };
  }
  return { description: kind === 'discount' ? 'Discount' : '', qty: '1', unitCents: '' };
}

export function useCustomLineForm({ quote, kind, line, onClose }: CustomLineFormOptions): CustomLineForm {
  const catalog = useCatalog();
  const { showToast } = useToast();
  const [newLineId] = useState(useServices().createUuid);
  const form = useForm({ defaultValues: getDefaultValues(kind, line), resolver: zodResolver(lineFormSchema) });
  const { data: typedPrice } = priceFieldsSchema.safeParse(useWatch({ control: form.control }));

  function saveLine(fields: CustomLine): void {
    const unitCents = kind === 'discount' && fields.unitCents > 0 ? -fields.unitCents : fields.unitCents;
    const patch = { customLines: { [line?.id ?? newLineId]: { ...fields, unitCents } } };
    const errors = validateQuoteSettings(quote.design.spec, catalog, applyQuoteSettingsPatch(quote.settings, patch));
    const priceError = errors.find(error => error.path === 'customLines');
    if (priceError) {
      form.setError('unitCents', priceError);
    } else {
      quote.editSettings(patch);
      onClose();
    }
  }

  function removeLine({ id, description, qty, unitCents }: QuoteLine): void {
    const restoreLine = () => quote.editSettings({ customLines: { [id]: { description, qty, unitCents } } });
    quote.editSettings({ customLines: { [id]: null } });
    onClose();
    showToast({ message: 'Line removed.', action: { label: 'Undo', onPress: restoreLine } });
  }

  return {
    form,
    lineCents: typedPrice && calculateLineCents(typedPrice),
    submitForm: () => form.handleSubmit(saveLine)(),
    removeLine,
  };
}
