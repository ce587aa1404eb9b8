import { listDictationVocabulary } from '@patiowright/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { MAX_RECORDING_DURATION_MS } from '../../../constants/timeouts';
import { useCatalog } from '../../../hooks/useCatalog';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/ServicesContext';
import type { RecognitionOutcome } from '../../../services/speech';
import { useTranscribeRecordingMutation } from '../../../store/api/askApi';
import { isRequestError, type RequestError } from '../../../store/http/requestError';

export type DictationStatus = 'idle' | 'recognizing' | 'recording' | 'transcribing';
export type DictationFailure = 'denied' | 'noSpeech' | 'failed' | RequestError;

type DictationState = { status: DictationStatus; failure?: DictationFailure };

export type Dictation = DictationState & {
  startDictation: () => void;
  stopDictation: () => void;
  clearFailure: () => void;
};

/** Turns speech into text with the device's recognizer or, where it has none, by sending a recording to the server. */
export function useDictation(onTranscript: (transcript: string) => void): Dictation {
  const { speech } = useServices();
  const catalog = useCatalog();
  const recorder = speech.useRecorder();
  const microphone = usePermission('microphone');
  const [transcribeRecording] = useTranscribeRecordingMutation();
  const [{ status, failure }, setState] = useState<DictationState>({ status: 'idle' });

  const endDictation = (reason?: DictationFailure) => setState({ status: 'idle', failure: reason });

  async function startRecording(): Promise<void> {
    try {
      await recorder.startRecording();
      setState({ status: 'recording' });
    } catch {
      endDictation('failed');
    }
  }

  async function finishRecording(): Promise<void> {
    setState({ status: 'transcribing' });
    try {
      const { text } = await transcribeRecording(await recorder.stopRecording()).unwrap();
      onTranscript(text);
      endDictation(text ? undefined : 'noSpeech');
    } catch (error) {
      endDictation(isRequestError(error) ? error : 'failed');
    }
  }

  function finishRecognition(outcome: RecognitionOutcome): void {
    if (outcome === 'unavailable') {
      startRecording();
    } else {
      endDictation(outcome === 'finished' ? undefined : outcome);
    }
  }

  const startRecognition = useEffectEvent(() =>
    speech.startRecognition({ vocabulary: listDictationVocabulary(catalog), onTranscript, onEnd: finishRecognition }),
  );
  const startRecordingTimer = useEffectEvent(() => {
    const timeoutId = setTimeout(finishRecording, MAX_RECORDING_DURATION_MS);
    return () => clearTimeout(timeoutId);
  });
  useEffect(() => (status === 'recognizing' ? startRecognition() : undefined), [status]);
  useEffect(() => (status === 'recording' ? startRecordingTimer() : undefined), [status]);

  async function startDictation(): Promise<void> {
    const isGranted = await microphone.requestPermission();
    setState(isGranted ? { status: 'recognizing' } : { status: 'idle', failure: 'denied' });
  }

  const wasGrantedInSettings = failure === 'denied' && microphone.status === 'granted';
  return {
    status,
    failure: wasGrantedInSettings ? undefined : failure,
    startDictation,
    stopDictation: status === 'recording' ? finishRecording : speech.stopRecognition,
    clearFailure: () => endDictation(),
  };
}
