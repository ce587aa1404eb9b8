import { use, type PropsWithChildren } from 'react';
import { CSRF_FIELD_NAME, CsrfTokenContext } from './csrf';

type FormProps = PropsWithChildren<{ action: string; hiddenFields?: Record<string, string>; className?: string }>;

/** Posts its fields with the CSRF token. Its page must be behind `createFormMiddleware`. */
export function Form({ action, hiddenFields, className = 'stack', children }: FormProps) {
  const fields = { ...hiddenFields, [CSRF_FIELD_NAME]: use(CsrfTokenContext) };
  return (
    <form method="post" action={action} className={className}>
      {Object.entries(fields).map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      {children}
    </form>
  );
}
