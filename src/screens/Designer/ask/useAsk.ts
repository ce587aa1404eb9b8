import { zodResolver } from '@hookform/resolvers/zod';
import { askFieldsSchema, type AskFields, type DesignSpec } from '@patiowright/core';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { AiConsentSheetProps } from '../../../components/ai/AiConsentSheet';
import { useAiConsent } from '../../../components/ai/useAiConsent';
import { useAskRequest, type AskRequestControls } from './useAskRequest';
import { useDictation, type Dictation } from './useDictation';

export type Ask = Omit<AskRequestControls, 'sendText'> & {
  control: Control<AskFields>;
  dictation: Dictation;
  consentSheetProps: AiConsentSheetProps;
  /** Returns the field's text, or an empty string if that text has been sent. */
  getUnsentText: () => string;
  submitText: () => void;
  submitSuggestion: (text: string) => void;
  discardProposal: () => void;
};

/** Connects the text field, dictation and consent to the request. */
export function useAsk(spec: DesignSpec): Ask {
  const { sendText, ...request } = useAskRequest(spec);
  const { runWithConsent, consentSheetProps } = useAiConsent();
  const form = useForm({
    defaultValues: { text: '' },
    resolver: zodResolver(askFieldsSchema),
    reValidateMode: 'onSubmit',
  });
  const [textBeforeDictation, setTextBeforeDictation] = useState('');
  const dictation = useDictation(transcript => form.setValue('text', `${textBeforeDictation} ${transcript}`.trim()));

  function getUnsentText(): string {
    const text = form.getValues('text').trim();
    return text === request.sentText ? '' : text;
  }

  function startDictation(): void {
    Keyboard.dismiss();
    setTextBeforeDictation(getUnsentText());
    runWithConsent(dictation.startDictation);
  }

  const submitForm = form.handleSubmit(({ text }) => {
    Keyboard.dismiss();
    dictation.clearFailure();
    runWithConsent(() => sendText(text));
  });

  return {
    ...request,
    control: form.control,
    dictation: { ...dictation, startDictation },
    consentSheetProps,
    getUnsentText,
    submitText: () => submitForm(),
    submitSuggestion(text) {
      form.setValue('text', text);
      submitForm();
    },
    discardProposal() {
      form.reset();
      request.resetRequest();
    },
  };
}
