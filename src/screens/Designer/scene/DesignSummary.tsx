import { formatOverallSize, formatWholeDollars, type DesignSpec } from '@patiowright/core';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedPrice } from '../../../components/AnimatedPrice';
import { FloatingPill } from '../../../components/FloatingPill';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../constants/layout';
import { useDesignPrice } from '../../../hooks/useDesignPrice';
import { ChecksChip } from '../checks/ChecksChip';
import { useDesignField } from '../useDesignField';
import type { ControlsProps } from '../useWorkspaceControls';

/** With its margins. Sheets and toasts leave this much room for the summary. */
export const SUMMARY_HEIGHT = 56;

/** The running price, the overall size and the count of design checks. */
export function DesignSummary({ controls }: ControlsProps) {
  return (
    <Row justify="space-between" style={styles.row}>
      <DeferredFigures controls={controls} />
    </Row>
  );
}

/** Pricing and checking run in a render that follows an edit, and that the next edit interrupts. */
function DeferredFigures({ controls }: ControlsProps) {
  const spec = useDeferredValue(useDesignField(controls.editor.designId, 'spec'));
  return <Figures controls={controls} spec={spec} />;
}

const Figures = memo(PlainFigures);

function PlainFigures({
  controls: { editor, sheet, proposedSpec, openSheet },
  spec,
}: ControlsProps & { spec: DesignSpec }) {
  const priceCents = useDesignPrice(proposedSpec ?? spec, editor.markupPct);
  const hasChecksChip = sheet?.kind !== 'checks' && sheet?.kind !== 'ask';
  return (
    <>
      <EstimatePill priceCents={priceCents} size={formatOverallSize(proposedSpec ?? spec)} />
      {hasChecksChip && <ChecksChip spec={spec} onPress={() => openSheet({ kind: 'checks' })} />}
    </>
  );
}

const EstimatePill = memo(PlainEstimatePill);

function PlainEstimatePill({ priceCents, size }: { priceCents: number; size: string }) {
  return (
    <FloatingPill isPadded accessible aria-label={`Estimate ${formatWholeDollars(priceCents)}, overall size ${size}`}>
      <AnimatedPrice cents={priceCents} weight="semibold" />
      <Text variant="label" weight="regular" color="textSecondary" isTabular>{`· ${size}`}</Text>
    </FloatingPill>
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
