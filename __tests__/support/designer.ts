import type { CreateDesignRequest, DesignSpec } from '@patiowright/core';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createDesign, getDesign, type ApiUser, type SignUpOptions } from '../../dev/apiClient';
import { fillField, pressButton, pressControl } from './interactions';
import { renderApp } from './phone';
import { createUser } from './server';

/** Opens a design from Home. */
export async function openDesigner(designName: string) {
  await userEvent.press(await screen.findByText(designName));
  await screen.findByRole('button', { name: 'Versions' });
}

/** Creates a user and a design on the server, launches the app and opens the design. */
export async function renderDesigner(designOverrides?: Partial<CreateDesignRequest>, userOptions?: SignUpOptions) {
  const user = await createUser(userOptions);
  const design = await createDesign(user, designOverrides);
  const phone = await renderApp(user);
  await openDesigner(design.name);
  return { user, design, phone };
}

/** Searches the catalog for `productName` and taps its card. */
export async function addProduct(productName: string) {
  await pressButton('Add');
  await fillField('Search products', productName);
  await pressButton(new RegExp(`^Add .*${productName},`));
}

export function findAdjustable(label: string) {
  return screen.findByRole('adjustable', { name: label });
}

/** Selects an item or the plunge area in the elevation, as a screen reader does. */
export async function selectPart(name: string) {
  fireEvent(await findAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

export async function typeLength(stepperLabel: string, text: string) {
  await pressControl('adjustable', stepperLabel);
  await fillField(stepperLabel, text);
}

/** Sets the width of the selected section, and closes its sheet. */
export async function setSectionWidth(text: string) {
  await pressButton('Size and shape');
  await typeLength('Width', text);
  await pressButton('Close');
}

/** Saves the open design's second version, and returns its spec from the server. */
export async function saveAndGetSpec({ user, design }: { user: ApiUser; design: { id: string } }): Promise<DesignSpec> {
  await pressButton('Save');
  await screen.findByText('Version 2 · Saved');
  return (await getDesign(user, design.id)).spec;
}
