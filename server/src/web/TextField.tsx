import type { ComponentProps } from 'react';
import { Field, type FieldTexts } from './Field';

type TextFieldProps = ComponentProps<'input'> & FieldTexts & { name: string };

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps) {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      renderControl={controlProps => <input {...inputProps} {...controlProps} />}
    />
  );
}
