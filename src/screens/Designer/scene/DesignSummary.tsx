import { formatOverallSize, formatWholeDollars } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { AnimatedPrice } from '../../../components/AnimatedPrice';
import { FloatingPill } from '../../../components/FloatingPill';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../constants/layout';
import { useDesignPrice } from '../../../hooks/useDesignPrice';
import { ChecksChip } from '../checks/ChecksChip';
import type { WorkspaceProps } from '../useWorkspace';

/** With its margins. Sheets and toasts leave this much room for the summary. */
export const SUMMARY_HEIGHT = 56;

/** The running price, the overall size and the count of design checks. */
export function DesignSummary({ workspace: { editor, sheet, proposedSpec, openSheet } }: WorkspaceProps) {
  const spec = proposedSpec ?? editor.spec;
  const priceCents = useDesignPrice(spec, editor.markupPct);
  const size = formatOverallSize(spec);
  const hasChecksChip = sheet?.kind !== 'checks' && sheet?.kind !== 'ask';

  return (
    <Row justify="space-between" style={styles.row}>
      <FloatingPill isPadded accessible aria-label={`Estimate ${formatWholeDollars(priceCents)}, overall size ${size}`}>
        <AnimatedPrice cents={priceCents} weight="semibold" />
        <Text variant="label" weight="regular" color="textSecondary" isTabular>{`· ${size}`}</Text>
      </FloatingPill>
      {hasChecksChip && <ChecksChip spec={editor.spec} onPress={() => openSheet({ kind: 'checks' })} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    rowGap: 0,
    minHeight: MIN_TOUCH_SIZE,
    pointerEvents: 'box-none',
  },
});
