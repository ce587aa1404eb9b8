import { useId, type ReactNode } from 'react';
import type { FieldProps } from '../forms';

type LabeledFieldProps = FieldProps & { label: string; hint: string };

type ControlProps = Omit<FieldProps, 'error'> & {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
};

type FieldLayoutProps = LabeledFieldProps & { renderControl: (controlProps: ControlProps) => ReactNode };
type SelectFieldProps = LabeledFieldProps & { options: { value: string; label: string }[] };

function FieldLayout({ name, defaultValue, label, hint, error, renderControl }: FieldLayoutProps) {
  const id = useId();
  const messageId = useId();
  const ariaProps = { 'aria-invalid': Boolean(error), 'aria-describedby': messageId };
  return (
    <div className="stack stack-tight">
      <label htmlFor={id} className="field-label">
        {label}
      </label>
      {renderControl({ id, name, defaultValue, className: 'input', ...ariaProps })}
      <p id={messageId} className={error ? 'field-error' : 'caption'} role={error && 'alert'}>
        {error ?? hint}
      </p>
    </div>
  );
}

export function TextAreaField(props: LabeledFieldProps) {
  return <FieldLayout {...props} renderControl={controlProps => <textarea {...controlProps} rows={3} />} />;
}

export function SelectField({ options, ...props }: SelectFieldProps) {
  const optionElements = options.map(({ value, label }) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
  return <FieldLayout {...props} renderControl={controlProps => <select {...controlProps}>{optionElements}</select>} />;
}

export function CheckboxField({ name, defaultValue, label }: FieldProps & { label: string }) {
  return (
    <label className="checkbox">
      <input type="checkbox" name={name} defaultChecked={Boolean(defaultValue)} />
      {label}
    </label>
  );
}
