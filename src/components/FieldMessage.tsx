import { FieldError } from './FieldError';
import { Text } from './Text';

type FieldMessageProps = { error?: string | null; hint?: string };

/** A field's error, or its hint while it has none. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  return (
    <>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </>
  );
}
