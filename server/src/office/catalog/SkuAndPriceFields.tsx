import { TextField } from '../../web/TextField';
import { getFieldProps, type FormState } from '../forms';

export function SkuAndPriceFields({ form }: { form: FormState }) {
  return (
    <div className="field-row">
      <TextField
        {...getFieldProps(form, 'sku')}
        label="SKU"
        hint="It can’t be changed or reused."
        autoCapitalize="characters"
      />
      <TextField {...getFieldProps(form, 'price')} label="Price" hint="What the buyer pays you." inputMode="decimal" />
    </div>
  );
}
