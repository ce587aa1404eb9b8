import { Text } from './Text';

type FieldErrorProps = { message?: string | null };

export function FieldError({ message }: FieldErrorProps) {
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="error">
      {message}
    </Text>
  );
}
