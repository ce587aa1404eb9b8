import { ASK_SUGGESTIONS } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { getDesign } from '../../../../dev/apiClient';
import { findSectionTab, LENGTHEN_CHANGE, LENGTHEN_REQUEST, renderAsk, sendAskRequest } from '../../../support/ask';
import { fillField, pressButton, pressControl } from '../../../support/interactions';
import { interceptNextRequest } from '../../../support/network';

test('prices include the markup', async () => {
  await renderAsk({ markupPct: 20 });

  await sendAskRequest(LENGTHEN_REQUEST);

  expect(await screen.findByLabelText(`${LENGTHEN_CHANGE}, Main section, +$738`)).toBeOnTheScreen();
  expect(screen.getByLabelText('New estimate $6,834, from $6,096')).toBeOnTheScreen();
});

test('the Designer previews a proposal', async () => {
  await renderAsk();

  await sendAskRequest(LENGTHEN_REQUEST);

  expect(await screen.findByText('Previewing changes')).toBeOnTheScreen();
  expect(screen.getByLabelText(/overall size 9′/)).toBeOnTheScreen();
});

test('Discard ends the preview and leaves the design unchanged', async () => {
  await renderAsk();
  await sendAskRequest(LENGTHEN_REQUEST);

  await pressButton('Discard');

  expect(await screen.findByText('Version 1 · Saved')).toBeOnTheScreen();
  expect(screen.getByLabelText(/overall size 8′/)).toBeOnTheScreen();
});

test('Apply saves no version', async () => {
  const { user, design } = await renderAsk();
  await sendAskRequest(LENGTHEN_REQUEST);

  await pressButton('Apply');

  expect(await screen.findByText('Version 1 · Unsaved changes')).toBeOnTheScreen();
  expect((await getDesign(user, design.id)).currentVersion).toBe(1);
});

test('a whole suggested kitchen is one undo step', async () => {
  await renderAsk();
  await pressButton(ASK_SUGGESTIONS.familyKitchen);
  await pressButton('Apply');
  await findSectionTab('11′');

  await pressButton('Undo last change');

  expect(await screen.findByText('Version 1 · Saved')).toBeOnTheScreen();
});

test('a proposal for a design that has since changed cannot be applied', async () => {
  await renderAsk();
  await sendAskRequest(LENGTHEN_REQUEST);
  await pressButton('Apply');
  await pressButton('Ask');
  await pressButton(ASK_SUGGESTIONS.addSink);

  await pressButton('Undo');

  expect(await screen.findByText('The design has changed since you asked.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});

test('closing with unsent text asks first', async () => {
  await renderAsk();
  await fillField('Your request', 'A long island with');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('Report', () => {
  test('sends the reason with the request and the reply', async () => {
    const { phone } = await renderAsk();
    await sendAskRequest(LENGTHEN_REQUEST);
    let sentReport: unknown;
    interceptNextRequest(phone, '/v1/ask/reports', async (request, forwardRequest) => {
      sentReport = await request.json();
      return forwardRequest();
    });

    await pressButton('Report');
    await pressControl('radio', 'Not what I asked for');
    await pressButton('Send report');

    expect(await screen.findByText('Thanks. We’ll look into it.')).toBeOnTheScreen();
    expect(sentReport).toMatchObject({
      reason: 'incorrect',
      requestText: LENGTHEN_REQUEST,
      replyText: `${LENGTHEN_CHANGE}, Main section`,
    });
  });

  test('needs a reason', async () => {
    await renderAsk();
    await sendAskRequest(LENGTHEN_REQUEST);
    await pressButton('Report');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });
});
