import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

type FieldErrorProps = { message?: string | null };

export function FieldError({ message }: FieldErrorProps) {
  useVoiceOverAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="error">
      {message}
    </Text>
  );
}
