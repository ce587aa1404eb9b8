import type { IconName } from './Icon';
import { LabeledRow } from './LabeledRow';
import { ListGroup } from './ListGroup';
import { Text } from './Text';

type Detail = { icon: IconName; label: string; text: string | null };

/** A card with the details that have a text, or nothing if none has. */
export function DetailList({ details }: { details: Detail[] }) {
  const presentDetails = details.filter(detail => detail.text);
  if (presentDetails.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {presentDetails.map(({ icon, label, text }) => (
        <LabeledRow key={label} accessible role="group" aria-label={`${label}, ${text}`} label={label} icon={icon}>
          <Text variant="control" weight="regular" selectable>
            {text}
          </Text>
        </LabeledRow>
      ))}
    </ListGroup>
  );
}
