import { z, type ZodError } from 'zod';

/** What was typed and what is wrong with it, by field name. */
export type FormState = { values: Partial<Record<string, string>>; errors: Partial<Record<string, string>> };

export type FieldProps = { name: string; defaultValue?: string; error?: string };

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

const enteredValuesSchema = z.record(z.string(), z.string().catch(''));

/** Returns the first message of each field. */
export function getFieldErrors({ issues }: ZodError): FormState['errors'] {
  const errors: FormState['errors'] = {};
  for (const { path, message } of issues) {
    errors[String(path[0])] ??= message;
  }
  return errors;
}

export function buildRejectedForm(body: unknown, errors: FormState['errors']): FormState {
  return { values: enteredValuesSchema.parse(body), errors };
}

export function getFieldProps({ values, errors }: FormState, name: string, initialValue?: string): FieldProps {
  return { name, defaultValue: values[name] ?? initialValue, error: errors[name] };
}
