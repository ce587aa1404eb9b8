import { applyMarkup, type AskReply, type DesignChange } from '@patiowright/core';
import { CHANGE_ICONS, CHANGE_TONES } from '../../../components/design/changeIcons';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { useVoiceOverAnnouncement } from '../../../components/useVoiceOverAnnouncement';
import { useDesignWarnings } from '../checks/useDesignWarnings';
import { formatChange, formatChangeCount, formatPriceDelta } from './formatChanges';

export function ProposedChanges({ proposal, markupPct }: { proposal: AskReply; markupPct: number }) {
  const warningCount = useDesignWarnings(proposal.spec).length;
  const heading = formatChangeCount(proposal.changes);
  useVoiceOverAnnouncement(heading);
  return (
    <Column gap="small">
      <Row>
        <Text role="heading" aria-live="polite" variant="heading" isFlexible>
          {heading}
        </Text>
        {warningCount === 0 ? (
          <StatusBadge tone="success" icon="check" label="Everything fits" />
        ) : (
          <StatusBadge tone="warning" icon="alert-outline" label={`Fits, ${warningCount} to check`} />
        )}
      </Row>
      <ListGroup>
        {proposal.changes.map((change, index) => (
          <ChangeRow key={index} change={change} markupPct={markupPct} />
        ))}
      </ListGroup>
    </Column>
  );
}

function ChangeRow({ change, markupPct }: { change: DesignChange; markupPct: number }) {
  const priceDelta = formatPriceDelta(applyMarkup(change.priceDeltaCents, markupPct));
  return (
    <ListRow
      accessible
      role="group"
      aria-label={`${formatChange(change)}, ${priceDelta}`}
      title={change.title}
      subtitle={change.detail}
      value={priceDelta}
      leading={<IconTile icon={CHANGE_ICONS[change.kind]} tone={CHANGE_TONES[change.kind]} />}
    />
  );
}
