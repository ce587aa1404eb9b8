import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import type { Ask } from './useAsk';
import type { Dictation } from './useDictation';

export function AskField({ ask, placeholder }: { ask: Ask; placeholder: string }) {
  const { control, dictation, sentText, submitText } = ask;
  const text = useWatch({ control, name: 'text' }).trim();
  const isDictating = dictation.status !== 'idle';
  const canSend = !isDictating && text !== '' && text !== sentText;

  return (
    <FormTextField
      control={control}
      name="text"
      label="Your request"
      isLabelHidden
      isCompact
      multiline
      placeholder={isDictating ? undefined : placeholder}
      editable={!isDictating}
      enterKeyHint="send"
      submitBehavior="blurAndSubmit"
      onSubmitEditing={canSend ? submitText : undefined}
      trailing={
        <Row gap="xsmall">
          <MicrophoneButton dictation={dictation} />
          {canSend && <IconButton icon="arrow-up" label="Send" variant="primary" onPress={submitText} />}
        </Row>
      }
    />
  );
}

function MicrophoneButton({ dictation: { status, startDictation, stopDictation } }: { dictation: Dictation }) {
  if (status === 'idle') {
    return <IconButton icon="microphone" label="Speak" variant="tonal" onPress={startDictation} />;
  }
  return (
    <IconButton
      icon="stop"
      label="Stop listening"
      variant="primary"
      isBusy={status === 'transcribing'}
      onPress={stopDictation}
    />
  );
}
