import { ASK_SUGGESTIONS, createDesignSpec, type DesignSpec } from '@patiowright/core';
import type { Page } from '@playwright/test';
import { getButton, test, waitForScene } from '../../browser/designer';
import { expect } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { FURNISHED_L_SPEC } from '../../sampleDesigns';
import { captureScreen, captureScreenVariants } from '../capture';

function buildSpecWithoutSink(): DesignSpec {
  const [left, right] = FURNISHED_L_SPEC.sections;
  const items = left.items
    .filter(item => !item.id.startsWith('sink'))
    .map(item => (item.id === 'outlet' ? { ...item, offsetIn: 72 } : item));
  return { ...FURNISHED_L_SPEC, sections: [{ ...left, widthIn: 84, items }, right] };
}

async function sendRequest(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your request' }).fill(text);
  await getButton(page, 'Send').tap();
}

test('ask for a change', async ({ page, launchDesigner }) => {
  test.slow();
  await launchDesigner({ name: 'Lakeview patio', spec: buildSpecWithoutSink() }, { plan: 'proPlus' });
  await getButton(page, 'Ask').tap();
  await captureScreenVariants(page, 'ask-suggestions');

  await sendRequest(page, 'Make the left side a foot longer and put a sink there with a door under it');
  await expect(getButton(page, 'Allow')).toBeVisible();
  await captureScreenVariants(page, 'ask-consent');

  await getButton(page, 'Allow').tap();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await captureScreenVariants(page, 'ask-proposal');

  await getButton(page, 'Report').tap();
  await page.getByRole('radio', { name: 'Not what I asked for' }).tap();
  await captureScreenVariants(page, 'ask-report');
});

test('ask for a whole kitchen, then for what cannot be done', async ({ page, launchDesigner }) => {
  await launchDesigner({ name: 'Poolside bar', spec: createDesignSpec('straight') }, { plan: 'proPlus' });
  await getButton(page, 'Ask').tap();
  await captureScreen(page, 'ask-empty-design');

  await getButton(page, ASK_SUGGESTIONS.familyKitchen).tap();
  await getButton(page, 'Allow').tap();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await waitForScene(page);
  await captureScreen(page, 'ask-whole-kitchen');

  await sendRequest(page, 'Make it 30 feet');
  await expect(page.getByText('Sections can be up to 20 ft wide.')).toBeVisible();
  await captureScreen(page, 'ask-rejected');

  await sendRequest(page, 'Add a hot tub');
  await expect(getButton(page, 'Report')).toBeVisible();
  await captureScreen(page, 'ask-answer');

  const failRequests = await stallRequests(page, '**/v1/ask');
  await sendRequest(page, ASK_SUGGESTIONS.addGrill);
  await captureScreen(page, 'ask-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'ask-error');
});

test('ask by voice', async ({ page, launchDesigner }) => {
  await launchDesigner({ name: 'Lakeview patio', spec: buildSpecWithoutSink() }, { plan: 'proPlus' });
  await getButton(page, 'Ask').tap();
  await getButton(page, 'Speak').tap();
  await getButton(page, 'Allow').tap();
  await expect(page.getByRole('textbox', { name: 'Your request' })).toHaveValue(ASK_SUGGESTIONS.addSink);
  await captureScreen(page, 'ask-listening');

  await getButton(page, 'Stop listening').tap();
  await page.evaluate(() => window.services.permissions.statuses.microphone.setValue('denied'));
  await getButton(page, 'Speak').tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'ask-microphone-denied');

  await getButton(page, 'Close').tap();
  await captureScreen(page, 'ask-discard');
  await getButton(page, 'Discard').tap();
  await setAirplaneMode(page, true);
  await getButton(page, 'Ask').tap();
  await captureScreen(page, 'ask-offline');
});
