import { screen } from '@testing-library/react-native';
import { createDesign, signUpAiUser, updateQuoteSettings } from '../../dev/apiClient';
import { openDesigner } from './designer';
import { buildStraightSpec } from './designerSpecs';
import { fillField, pressButton } from './interactions';
import { renderApp } from './phone';
import { SERVER_URL } from './server';

export const LENGTHEN_REQUEST = 'Make it a foot longer';
export const LENGTHEN_CHANGE = 'Width 96 → 108 in';

/** Opens Ask on an empty 96 in section, for a Pro+ user who has consented. */
export async function renderAsk({ markupPct = 0 } = {}) {
  const user = await signUpAiUser(SERVER_URL);
  const design = await createDesign(user, { spec: buildStraightSpec({ widthIn: 96 }) });
  await updateQuoteSettings(user, design.id, { markupPct });
  const phone = await renderApp(user);
  await openDesigner(design.name);
  await pressButton('Ask');
  return { user, design, phone };
}

export async function sendAskRequest(text: string) {
  await fillField('Your request', text);
  await pressButton('Send');
}

export function findSectionTab(width: string) {
  return screen.findByRole('tab', { name: `Main section, ${width}` });
}
