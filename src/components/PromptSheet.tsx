import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from './Button';
import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

type PromptFormProps = {
  title: string;
  label: string;
  initialValue?: string;
  schema: z.ZodType<string, string>;
  submitLabel?: string;
  fieldProps?: Omit<TextFieldProps, 'label'>;
  /** Resolves to a message to show at the field, or to nothing, which closes the sheet. */
  onSubmit: (value: string) => Promise<string | void> | string | void;
  onClose: () => void;
};

type PromptSheetProps = PromptFormProps & { isOpen: boolean };

/** Asks for one piece of text, such as a new name. */
export function PromptSheet({ isOpen, ...formProps }: PromptSheetProps) {
  return isOpen ? <PromptForm {...formProps} /> : null;
}

function PromptForm({
  label,
  initialValue = '',
  schema,
  submitLabel = 'Save',
  fieldProps,
  onSubmit,
  ...sheetProps
}: PromptFormProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialValue },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submitForm = handleSubmit(async ({ text }) => {
    const errorMessage = await onSubmit(text);
    if (errorMessage) {
      setError('text', { message: errorMessage });
    } else {
      sheetProps.onClose();
    }
  });

  return (
    <FormSheet
      {...sheetProps}
      hasChanges={formState.isDirty}
      footer={<Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        {...fieldProps}
        control={control}
        name="text"
        label={label}
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
