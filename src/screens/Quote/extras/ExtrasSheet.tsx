import { listActiveParts, MAX_CUSTOM_LINE_COUNT } from '@patiowright/core';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { HeadlineAmount } from '../../../components/quote/HeadlineAmount';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { useCatalog } from '../../../hooks/useCatalog';
import { useFeatureGate } from '../../../hooks/useFeatureGate';
import { useIsContractor } from '../../../hooks/useIsContractor';
import type { WorkingQuoteProps } from '../useWorkingQuote';
import { AddOnRow } from './AddOnRow';
import type { LineKind } from './useCustomLineForm';

const NEW_LINE_ROWS: Record<LineKind, { title: string; subtitle: string; icon: IconName }> = {
  charge: { title: 'Custom line', subtitle: 'Labor, demolition, permits', icon: 'playlist-plus' },
  discount: { title: 'Discount', subtitle: 'Take an amount off the price', icon: 'tag-outline' },
};

type ExtrasSheetProps = WorkingQuoteProps & { onNewLine: (kind: LineKind) => void; onClose: () => void };
type NewLineRowProps = Pick<ExtrasSheetProps, 'onNewLine'> & { kind: LineKind };

export function ExtrasSheet({ quote, onNewLine, onClose }: ExtrasSheetProps) {
  const catalog = useCatalog();
  const isContractor = useIsContractor();
  const isAtLimit = quote.settings.customLines.length >= MAX_CUSTOM_LINE_COUNT;

  const footer = (
    <Row gap="large">
      <HeadlineAmount label="Quote total" cents={quote.price.totals.totalCents} isCompact />
      <Button label="Done" isFlexible onPress={onClose} />
    </Row>
  );
  return (
    <Sheet isOpen title="Add to this quote" gap="small" footer={footer} onClose={onClose}>
      {isAtLimit ? (
        <Banner
          tone="neutral"
          message={`A quote holds up to ${MAX_CUSTOM_LINE_COUNT} custom lines. Remove one to add another.`}
        />
      ) : (
        <ListGroup>
          <NewLineRow kind="charge" onNewLine={onNewLine} />
          {isContractor && <NewLineRow kind="discount" onNewLine={onNewLine} />}
        </ListGroup>
      )}
      <SectionHeading title="Add-ons" variant="heading" />
      <ListGroup>
        {listActiveParts(catalog, 'addOn').map(addOn => (
          <AddOnRow key={addOn.sku} quote={quote} addOn={addOn} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function NewLineRow({ kind, onNewLine }: NewLineRowProps) {
  const { isLocked, requestFeature } = useFeatureGate('customLines', () => onNewLine(kind));
  const { title, subtitle, icon } = NEW_LINE_ROWS[kind];
  return (
    <ListRow
      aria-label={title}
      accessibilityHint={isLocked ? 'Needs an upgrade' : subtitle}
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="primary" />}
      trailingIcon={isLocked ? 'lock-outline' : undefined}
      onPress={requestFeature}
    />
  );
}
