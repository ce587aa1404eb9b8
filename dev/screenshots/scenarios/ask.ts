import { ASK_SUGGESTIONS, createDesignSpec, type AskReply, type DesignSpec } from '@patiowright/core';
import type { Page } from '@playwright/test';
import { setPlan } from '../../apiClient';
import { getButton, test, waitForScene } from '../../browser/designer';
import { expect } from '../../browser/fixtures';
import { setAirplaneMode, stallRequests } from '../../browser/network';
import { FURNISHED_L_SPEC } from '../../sampleDesigns';
import { captureLandscape, captureScreen, captureScreenVariants } from '../capture';

const ASK_ROUTE = '**/v1/ask';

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

/** The fake model has one answer for every request that it does not know, so a realistic one replaces it. */
async function answerNextRequest(page: Page, message: string): Promise<void> {
  await page.route(
    ASK_ROUTE,
    async route => {
      const reply: AskReply = await (await route.fetch()).json();
      await route.fulfill({ json: { ...reply, message } });
    },
    { times: 1 },
  );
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
  await captureLandscape(page, 'ask-proposal');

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

  await answerNextRequest(page, 'A hot tub isn’t in the catalog. I can add a grill, a sink, a fridge or storage.');
  await sendRequest(page, 'Add a hot tub');
  await expect(getButton(page, 'Report')).toBeVisible();
  await captureScreen(page, 'ask-answer');

  const failRequests = await stallRequests(page, ASK_ROUTE);
  await sendRequest(page, ASK_SUGGESTIONS.addGrill);
  await captureScreen(page, 'ask-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'ask-error');
});

test('ask after the plan has ended', async ({ page, launchDesigner }) => {
  const { user } = await launchDesigner({ name: 'Poolside bar' }, { plan: 'proPlus' });
  await getButton(page, 'Ask').tap();
  await getButton(page, ASK_SUGGESTIONS.addSink).tap();
  await getButton(page, 'Allow').tap();
  await getButton(page, 'Discard').tap();

  await setPlan(user, 'pro');
  await sendRequest(page, ASK_SUGGESTIONS.addGrill);
  await expect(getButton(page, 'Upgrade')).toBeVisible();
  await captureScreen(page, 'ask-gated');
});

test('ask by voice on a phone without a recognizer', async ({ page, launchDesigner }) => {
  await launchDesigner({ name: 'Lakeview patio', spec: FURNISHED_L_SPEC }, { plan: 'proPlus' });
  await page.evaluate(() => window.services.speech.hasRecognizer.setValue(false));
  const failRequests = await stallRequests(page, '**/transcriptions');
  await getButton(page, 'Ask').tap();
  await getButton(page, 'Speak').tap();
  await getButton(page, 'Allow').tap();
  await getButton(page, 'Stop listening').tap();
  await expect(page.getByText('Writing that down…')).toBeVisible();
  await captureScreen(page, 'ask-transcribing');

  failRequests();
  await expect(getButton(page, 'Speak')).toBeVisible();
  await captureScreen(page, 'ask-dictation-error');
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
