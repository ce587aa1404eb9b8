import { ORDER_STATUS_LABELS, type Order } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { formatDay } from '../../../components/design/formatDay';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { buildTimeline, type TimelineStep } from './buildTimeline';
import { MARKER_SIZE, StepMarker } from './StepMarker';

export function Timeline({ order }: { order: Order }) {
  const steps = buildTimeline(order);
  return (
    <Card role="list" aria-label="Order timeline" style={styles.card}>
      {steps.map((step, index) => (
        <TimelineRow key={step.status} step={step} nextStep={steps.at(index + 1)} />
      ))}
    </Card>
  );
}

function TimelineRow({ step, nextStep }: { step: TimelineStep; nextStep: TimelineStep | undefined }) {
  const { colors } = useAppTheme();
  const isDepositUnpaid = step.status === 'depositPaid' && step.phase === 'upcoming';
  const title = isDepositUnpaid ? 'Deposit' : ORDER_STATUS_LABELS[step.status];
  const day = step.at && formatDay(step.at);
  const label = [title, day ?? 'not yet', step.detail].filter(Boolean).join(', ');
  const lineColor = nextStep?.phase === 'upcoming' ? colors.border : colors.text;

  return (
    <Row accessible role="listitem" aria-label={label} gap="medium" align="stretch">
      <Column align="center">
        <StepMarker phase={step.phase} />
        {nextStep && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </Column>
      <Column isFlexible style={nextStep && styles.textBeforeNextStep}>
        <Row style={styles.titleRow}>
          <Text weight={day ? 'semibold' : 'regular'} color={day ? 'text' : 'textSecondary'} isFlexible>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {day}
          </Text>
        </Row>
        {step.detail ? (
          <Text variant="caption" color="textSecondary">
            {step.detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.large },
  line: { flex: 1, width: 2 },
  titleRow: { minHeight: MARKER_SIZE },
  textBeforeNextStep: { paddingBottom: SPACING.large },
});
