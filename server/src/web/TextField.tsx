import { useId, type ComponentProps } from 'react';

type TextFieldProps = ComponentProps<'input'> & { name: string; label: string; hint?: string; error?: string };

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps) {
  const inputId = useId();
  const messageId = useId();
  const message = error ?? hint;
  return (
    <div className="stack stack-tight">
      <label htmlFor={inputId} className="field-label">
        {label}
      </label>
      <input
        {...inputProps}
        id={inputId}
        className="input"
        aria-invalid={Boolean(error)}
        aria-describedby={message && messageId}
      />
      {message && (
        <p id={messageId} className={error ? 'field-error' : 'caption'} role={error && 'alert'}>
          {message}
        </p>
      )}
    </div>
  );
}
