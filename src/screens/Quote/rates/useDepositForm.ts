import { zodResolver } from '@hookform/resolvers/zod';
import {
  applyQuoteSettingsPatch,
  calculateQuoteTotals,
  fixedDepositSchema,
  moneyTextSchema,
  percentTextSchema,
  quoteSettingsSchema,
  validateQuoteSettings,
  type QuoteSettingsPatch,
  type QuoteTotals,
} from '@patiowright/core';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useCatalog } from '../../../hooks/useCatalog';
import { formatMoneyInput } from '../formatMoneyInput';
import type { WorkingQuote } from '../useWorkingQuote';

const textFieldsSchema = z.object({ percent: z.string(), amount: z.string() });

/** Only the field of the selected `mode` is validated. */
const depositFormSchema = z
  .discriminatedUnion('mode', [
    textFieldsSchema.extend({
      mode: z.literal('percent'),
      percent: percentTextSchema.pipe(quoteSettingsSchema.shape.depositPct),
    }),
    textFieldsSchema.extend({ mode: z.literal('amount'), amount: moneyTextSchema.pipe(fixedDepositSchema) }),
  ])
  .transform((fields): QuoteSettingsPatch =>
    fields.mode === 'percent'
      ? { depositPct: fields.percent, fixedDepositCents: null }
      : { fixedDepositCents: fields.amount },
  );

type DepositForm = {
  form: UseFormReturn<z.input<typeof depositFormSchema>, unknown, QuoteSettingsPatch>;
  /** The totals with the typed deposit, while it is valid. */
  totals: QuoteTotals | undefined;
  submitForm: () => void;
};

export function useDepositForm(
  { design, settings, price, editSettings }: WorkingQuote,
  onSaved: () => void,
): DepositForm {
  const catalog = useCatalog();
  const { depositPct, fixedDepositCents } = settings;
  const form: DepositForm['form'] = useForm({
    defaultValues: {
      mode: fixedDepositCents ? 'amount' : 'percent',
      percent: String(depositPct),
      amount: fixedDepositCents ? formatMoneyInput(fixedDepositCents) : '',
    },
    resolver: zodResolver(depositFormSchema),
  });
  const { data: typedPatch } = depositFormSchema.safeParse(useWatch({ control: form.control }));

  function saveDeposit(patch: QuoteSettingsPatch): void {
    const errors = validateQuoteSettings(design.spec, catalog, applyQuoteSettingsPatch(settings, patch));
    const amountError = errors.find(error => error.path === 'fixedDepositCents');
    if (amountError) {
      form.setError('amount', amountError);
    } else {
      editSettings(patch);
      onSaved();
    }
  }

  return {
    form,
    totals: typedPatch && calculateQuoteTotals(price.lines, applyQuoteSettingsPatch(settings, typedPatch)),
    submitForm: () => form.handleSubmit(saveDeposit)(),
  };
}
