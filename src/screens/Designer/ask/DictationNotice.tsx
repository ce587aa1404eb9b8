import { Banner } from '../../../components/Banner';
import { useServices } from '../../../services/ServicesContext';
import { getErrorMessage } from '../../../store/http/getErrorMessage';
import type { DictationFailure } from './useDictation';

export function DictationNotice({ failure }: { failure: DictationFailure }) {
  const { permissions } = useServices();
  switch (failure) {
    case 'denied':
      return (
        <Banner
          icon="microphone-off"
          message="Turn on the microphone to ask by voice, or type."
          action={{ label: 'Open Settings', onPress: () => permissions.openSettings() }}
        />
      );
    case 'noSpeech':
      return <Banner tone="neutral" message="We didn’t hear anything. Try again, or type instead." />;
    case 'failed':
      return <Banner tone="error" message="Dictation stopped working. Try again, or type instead." />;
    default:
      return <Banner tone="error" message={getErrorMessage(failure)} />;
  }
}
