import '../../support/nativeMocks';
import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { DeviceEventEmitter } from 'react-native';
import { createNativeSpeech } from '../../../src/services/native/speech';

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);
const speech = createNativeSpeech();

describe('recognition', () => {
  function startRecognition() {
    const callbacks = { onTranscript: jest.fn(), onEnd: jest.fn() };
    nativeModule.addListener.mockImplementation((eventName, listener) =>
      DeviceEventEmitter.addListener(eventName, listener),
    );
    return { ...callbacks, cancelRecognition: speech.startRecognition({ ...callbacks, vocabulary: ['Blaze'] }) };
  }

  test('requests interim results with the vocabulary', () => {
    startRecognition();

    expect(nativeModule.start).toHaveBeenCalledWith(
      expect.objectContaining({ interimResults: true, contextualStrings: ['Blaze'] }),
    );
  });

  test('reports an interim result', () => {
    const { onTranscript } = startRecognition();

    DeviceEventEmitter.emit('result', { isFinal: false, results: [{ transcript: 'Add a' }] });

    expect(onTranscript).toHaveBeenCalledWith('Add a');
  });

  test.each([
    ['no-speech', 'noSpeech'],
    ['service-not-allowed', 'unavailable'],
    ['audio-capture', 'failed'],
  ])('ends after the error %s with %s', (error, expectedOutcome) => {
    const { onEnd } = startRecognition();

    DeviceEventEmitter.emit('error', { error });
    DeviceEventEmitter.emit('end');

    expect(onEnd.mock.calls).toEqual([[expectedOutcome]]);
  });

  test('ends at once on a device without a recognizer', () => {
    nativeModule.isRecognitionAvailable.mockReturnValueOnce(false);

    const { onEnd } = startRecognition();

    expect(onEnd).toHaveBeenCalledWith('unavailable');
  });

  test('when cancelled, aborts without a callback', () => {
    const { cancelRecognition, onEnd } = startRecognition();

    cancelRecognition();
    DeviceEventEmitter.emit('end');

    expect(nativeModule.abort).toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });
});

describe('recording', () => {
  const RECORDING_URI = 'file:///cache/recording.m4a';

  async function recordAudio() {
    const nativeRecorder = { uri: RECORDING_URI, prepareToRecordAsync: jest.fn(), record: jest.fn(), stop: jest.fn() };
    jest.mocked(useAudioRecorder).mockImplementation(jest.fn().mockReturnValue(nativeRecorder));
    const recorder = renderHook(speech.useRecorder).result.current;
    await recorder.startRecording();
    return recorder.stopRecording();
  }

  test('resolves to an MPEG-4 file', async () => {
    await expect(recordAudio()).resolves.toMatchObject({ uri: RECORDING_URI, mimeType: 'audio/mp4' });
  });

  test('holds the audio session in recording mode only while it records', async () => {
    await recordAudio();

    expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject([
      [{ allowsRecording: true }],
      [{ allowsRecording: false }],
    ]);
  });
});
