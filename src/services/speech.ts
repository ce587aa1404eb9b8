import type { LocalFile } from './files';

/** `unavailable` means that the device has no working recognizer. */
export type RecognitionOutcome = 'finished' | 'noSpeech' | 'unavailable' | 'failed';

export type RecognitionRequest = {
  /** Words that the recognizer should expect. */
  vocabulary: string[];
  /** Receives everything that has been said so far, each time that it changes. */
  onTranscript: (transcript: string) => void;
  onEnd: (outcome: RecognitionOutcome) => void;
};

export type AudioRecorder = {
  startRecording: () => Promise<void>;
  /** Resolves to an MPEG-4 audio file. */
  stopRecording: () => Promise<LocalFile>;
};

/** Both recognition and recording need the microphone permission first. */
export type Speech = {
  /** Listens until the speaker pauses. The returned function cancels it, after which no callback runs. */
  startRecognition: (request: RecognitionRequest) => () => void;
  /** Stops listening. The final transcript and `onEnd` follow. */
  stopRecognition: () => void;
  /** A React hook: the recorder is released when the calling component unmounts. */
  useRecorder: () => AudioRecorder;
};
