import type { AudioRecorder, RecognitionRequest, Speech } from '../../src/services/speech';
import { createObservable, type Observable } from './observable';

const WORD_INTERVAL_MS = 150;
const EMPTY_M4A_URI = 'data:audio/mp4;base64,AAAAEGZ0eXBNNEEgAAAAAA==';

const FAKE_RECORDER: AudioRecorder = {
  startRecording: async () => {},
  stopRecording: async () => ({ uri: EMPTY_M4A_URI, name: 'speech.m4a', mimeType: 'audio/mp4' }),
};

export type FakeSpeech = Speech & {
  hasRecognizer: Observable<boolean>;
  /** What the user says to the recognizer. An empty string is silence. */
  utterance: Observable<string>;
  isRecognizing: () => boolean;
};

/** A recognizer that reports `utterance` word by word, and listens until it is stopped. */
export function createFakeSpeech(): FakeSpeech {
  const hasRecognizer = createObservable(true);
  const utterance = createObservable('Add a sink with a door under it');
  let activeRequest: RecognitionRequest | null = null;

  function startRecognition(request: RecognitionRequest): () => void {
    if (!hasRecognizer.getValue()) {
      request.onEnd('unavailable');
      return () => {};
    }
    activeRequest = request;
    const words = utterance.getValue().split(' ');
    const timeoutIds = words.map((_word, index) =>
      setTimeout(() => request.onTranscript(words.slice(0, index + 1).join(' ')), (index + 1) * WORD_INTERVAL_MS),
    );
    return () => {
      activeRequest = null;
      timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
    };
  }

  function stopRecognition(): void {
    activeRequest?.onTranscript(utterance.getValue());
    activeRequest?.onEnd(utterance.getValue() ? 'finished' : 'noSpeech');
  }

  return {
    hasRecognizer,
    utterance,
    isRecognizing: () => activeRequest !== null,
    startRecognition,
    stopRecognition,
    useRecorder: () => FAKE_RECORDER,
  };
}
