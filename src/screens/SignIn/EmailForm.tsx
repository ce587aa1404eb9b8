import { zodResolver } from '@hookform/resolvers/zod';
import { createSignInCodeRequestSchema } from '@patiowright/core';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { EMAIL_FIELD_PROPS } from '../../components/fieldProps';
import { FormTextField } from '../../components/FormTextField';
import { Column } from '../../components/Stack';
import { useRequestSignInCodeMutation } from '../../store/api/authApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { hasErrorCode } from '../../store/http/requestError';

type EmailFormProps = { onCodeSent: (email: string) => void };

export function EmailForm({ onCodeSent }: EmailFormProps) {
  const [requestSignInCode, codeRequest] = useRequestSignInCodeMutation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(createSignInCodeRequestSchema),
  });

  const submitForm = handleSubmit(async ({ email }) => {
    // The code screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    const { error } = await requestSignInCode({ email });
    if (!error) {
      onCodeSent(email);
    }
  });

  return (
    <Column gap="medium">
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        isLabelHidden
        placeholder="you@example.com"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <FieldError message={codeRequest.error && getErrorMessage(codeRequest.error)} />
      <Button
        label={hasErrorCode(codeRequest.error, 'unreachable') ? 'Retry' : 'Send code'}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}
