import type { TextFieldProps } from './TextField';

export const PHONE_FIELD_PROPS = {
  label: 'Phone',
  icon: 'phone-outline',
  inputMode: 'tel',
  placeholder: 'Add a phone number',
} satisfies TextFieldProps;

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  icon: 'email-outline',
  inputMode: 'email',
  placeholder: 'name@example.com',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

/** Multiline, so that a long address wraps. */
export const ADDRESS_FIELD_PROPS = {
  label: 'Address',
  icon: 'map-marker-outline',
  placeholder: 'Street, city, state and ZIP',
  autoCapitalize: 'words',
  multiline: true,
} satisfies TextFieldProps;

/** Makes the return key move to the next field, without closing the keyboard in between. */
export function getNextKeyProps(
  focusNextField: () => void,
): Pick<TextFieldProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

/** Returns the text of each named field. A missing value is empty, so that a cleared field counts as unchanged. */
export function formatFieldValues<Name extends string>(
  names: Name[],
  values: Partial<Record<NoInfer<Name>, string | null>>,
): Record<Name, string> {
  return Object.fromEntries(names.map(name => [name, values[name] ?? ''])) as Record<Name, string>;
}
