import { Field, type FieldTexts } from '../../web/Field';
import type { FieldProps } from '../forms';

type SelectFieldProps = FieldProps & FieldTexts & { options: { value: string; label: string }[] };

export function TextAreaField({ name, defaultValue, ...texts }: FieldProps & FieldTexts) {
  return (
    <Field
      {...texts}
      renderControl={controlProps => <textarea {...controlProps} name={name} defaultValue={defaultValue} rows={3} />}
    />
  );
}

export function SelectField({ name, defaultValue, options, ...texts }: SelectFieldProps) {
  return (
    <Field
      {...texts}
      renderControl={controlProps => (
        <select {...controlProps} name={name} defaultValue={defaultValue}>
          {options.map(({ value, label }) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      )}
    />
  );
}

export function CheckboxField({ name, defaultValue, label }: FieldProps & { label: string }) {
  return (
    <label className="checkbox">
      <input type="checkbox" name={name} defaultChecked={Boolean(defaultValue)} />
      {label}
    </label>
  );
}
