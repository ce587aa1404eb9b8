import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import type { RecognitionOutcome, RecognitionRequest, Speech } from '../speech';
import { useNativeRecorder } from './useNativeRecorder';

const OUTCOME_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionOutcome>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
};

function startRecognition({ vocabulary, onTranscript, onEnd }: RecognitionRequest): () => void {
  if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) {
    onEnd('unavailable');
    return () => {};
  }

  let outcome: RecognitionOutcome = 'noSpeech';
  let hasEnded = false;
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('result', ({ results }) => {
      if (results[0]?.transcript) {
        outcome = 'finished';
        onTranscript(results[0].transcript);
      }
    }),
    // The `end` event follows every error.
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      outcome = OUTCOME_BY_ERROR_CODE[error] ?? 'failed';
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => {
      hasEnded = true;
      onEnd(outcome);
    }),
  ];
  ExpoSpeechRecognitionModule.start({ lang: 'en-US', interimResults: true, contextualStrings: vocabulary });

  return () => {
    subscriptions.forEach(subscription => subscription.remove());
    if (!hasEnded) {
      ExpoSpeechRecognitionModule.abort();
    }
  };
}

export function createNativeSpeech(): Speech {
  return {
    startRecognition,
    stopRecognition: () => ExpoSpeechRecognitionModule.stop(),
    useRecorder: useNativeRecorder,
  };
}
