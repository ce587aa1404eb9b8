import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import type { Action } from './action';
import { Banner } from './Banner';
import { Button } from './Button';
import { Column } from './Stack';

type FormFooterProps<Values extends FieldValues, Output> = Action & {
  control: Control<Values, unknown, Output>;
  isDisabled?: boolean;
};

/** A form's submit button, under the form's `root` error. */
export function FormFooter<Values extends FieldValues, Output>({
  control,
  ...buttonProps
}: FormFooterProps<Values, Output>) {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <Column gap="small">
      {errors.root?.message ? <Banner tone="error" message={errors.root.message} /> : null}
      <Button {...buttonProps} isBusy={isSubmitting} />
    </Column>
  );
}
