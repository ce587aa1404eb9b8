import { useId, type ReactNode } from 'react';

export type FieldTexts = { label: string; hint?: string; error?: string };

type ControlProps = { id: string; className: string; 'aria-invalid': boolean; 'aria-describedby'?: string };
type FieldProps = FieldTexts & { renderControl: (controlProps: ControlProps) => ReactNode };

/** A control with its label, and its error or else its hint. */
export function Field({ label, hint, error, renderControl }: FieldProps) {
  const id = useId();
  const messageId = useId();
  const message = error ?? hint;
  return (
    <div className="stack stack-tight">
      <label htmlFor={id} className="field-label">
        {label}
      </label>
      {renderControl({
        id,
        className: 'input',
        'aria-invalid': Boolean(error),
        'aria-describedby': message && messageId,
      })}
      {message && (
        <p id={messageId} className={error ? 'field-error' : 'caption'} role={error && 'alert'}>
          {message}
        </p>
      )}
    </div>
  );
}
