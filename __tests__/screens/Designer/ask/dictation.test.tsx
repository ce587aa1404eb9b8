import { screen } from '@testing-library/react-native';
import { LENGTHEN_CHANGE, LENGTHEN_REQUEST, renderAsk, sendAskRequest } from '../../../support/ask';
import { fillField, pressButton } from '../../../support/interactions';
import { buildErrorResponse, interceptNextRequest } from '../../../support/network';
import { changeAppState } from '../../../support/phone';

const DENIED_MESSAGE = /Turn on the microphone/;

async function dictateRequest() {
  await pressButton('Speak');
  await screen.findByText('Listening…');
  await pressButton('Stop listening');
}

async function renderDeniedMicrophone() {
  const { phone } = await renderAsk();
  phone.permissions.statuses.microphone.setValue('denied');
  await pressButton('Speak');
  await screen.findByText(DENIED_MESSAGE);
  return phone;
}

test('the transcript appears while the user speaks', async () => {
  const { phone } = await renderAsk();
  phone.speech.utterance.setValue('Longer');

  await pressButton('Speak');

  expect(await screen.findByDisplayValue('Longer')).toBeOnTheScreen();
  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

test('speech continues the text that was typed', async () => {
  const { phone } = await renderAsk();
  await fillField('Your request', 'Make it a foot');
  phone.speech.utterance.setValue('longer');

  await dictateRequest();
  await pressButton('Send');

  expect(await screen.findByText(LENGTHEN_CHANGE)).toBeOnTheScreen();
});

test('silence is explained', async () => {
  const { phone } = await renderAsk();
  phone.speech.utterance.setValue('');

  await dictateRequest();

  expect(await screen.findByText(/We didn’t hear anything/)).toBeOnTheScreen();
});

test('closing Ask stops listening', async () => {
  const { phone } = await renderAsk();
  phone.speech.utterance.setValue('');
  await pressButton('Speak');
  await screen.findByText('Listening…');

  await pressButton('Close');

  expect(phone.speech.isRecognizing()).toBe(false);
});

describe('without a recognizer', () => {
  test('the server transcribes a recording', async () => {
    const { phone } = await renderAsk();
    phone.speech.hasRecognizer.setValue(false);

    await dictateRequest();

    expect(await screen.findByDisplayValue('Make it a foot longer.')).toBeOnTheScreen();
  });

  test('a failed transcription is explained', async () => {
    const { phone } = await renderAsk();
    phone.speech.hasRecognizer.setValue(false);
    interceptNextRequest(phone, '/v1/ask/transcriptions', async () =>
      buildErrorResponse(422, { code: 'invalidAudio' }),
    );

    await dictateRequest();

    expect(await screen.findByText(/We couldn’t make out that recording/)).toBeOnTheScreen();
  });
});

describe('with the microphone denied', () => {
  test('the explanation links to Settings', async () => {
    const phone = await renderDeniedMicrophone();

    await pressButton('Open Settings');

    expect(phone.permissions.settingsOpenCount.getValue()).toBe(1);
  });

  test('typing still works', async () => {
    await renderDeniedMicrophone();

    await sendAskRequest(LENGTHEN_REQUEST);

    expect(await screen.findByText(LENGTHEN_CHANGE)).toBeOnTheScreen();
  });

  test('the explanation goes once the permission is granted in Settings', async () => {
    const phone = await renderDeniedMicrophone();

    await changeAppState('background');
    phone.permissions.statuses.microphone.setValue('granted');
    await changeAppState('active');

    expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
  });

  test('the explanation stays when Android reports the permission as undetermined', async () => {
    const phone = await renderDeniedMicrophone();

    await changeAppState('background');
    phone.permissions.statuses.microphone.setValue('undetermined');
    await changeAppState('active');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });
});
