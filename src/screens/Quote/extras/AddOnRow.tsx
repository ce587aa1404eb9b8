import { formatMoney, MAX_ADD_ON_QUANTITY, type Part } from '@patiowright/core';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import type { WorkingQuoteProps } from '../useWorkingQuote';

export function AddOnRow({ quote, addOn: { sku, name, priceCents } }: WorkingQuoteProps & { addOn: Part }) {
  const quantity = quote.settings.addOns.find(addOn => addOn.sku === sku)?.qty;
  const setQuantity = (qty: number | null) => quote.editSettings({ addOns: { [sku]: qty } });

  return (
    <SwitchRow
      label={name}
      description={formatMoney(priceCents)}
      isOn={quantity !== undefined}
      onChange={isOn => setQuantity(isOn ? 1 : null)}
    >
      {quantity !== undefined && (
        <Stepper
          label={`${name} quantity`}
          value={quantity}
          min={1}
          max={MAX_ADD_ON_QUANTITY}
          isCompact
          onChange={setQuantity}
        />
      )}
    </SwitchRow>
  );
}
