import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import type { AudioRecorder } from '../speech';

// The LOW_QUALITY preset records AMR on Android, which the speech model does not accept.
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

export function useNativeRecorder(): AudioRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return {
    async startRecording() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    async stopRecording() {
      await recorder.stop();
      await setAudioModeAsync({ allowsRecording: false });
      if (!recorder.uri) {
        throw new Error('recorder.uri is null after recorder.stop()');
      }
      return { uri: recorder.uri, name: 'speech.m4a', mimeType: 'audio/mp4' };
    },
  };
}
