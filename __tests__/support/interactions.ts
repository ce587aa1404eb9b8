import { screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for the enabled control with this role and name, and presses it. */
export async function pressControl(role: string, name: Name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Replaces the text of the field with this label, and leaves the field. */
export async function fillField(label: Name, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
