import { TextAreaField } from '../../components/fields';
import { EMPTY_FORM, getFieldProps, type FormState } from '../../forms';

export function NoteField({ form = EMPTY_FORM }: { form?: FormState }) {
  return (
    <TextAreaField
      {...getFieldProps(form, 'note')}
      label="Note for the buyer"
      hint="Optional. It appears on the order’s timeline in the app."
    />
  );
}
