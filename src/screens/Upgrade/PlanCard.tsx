import { PLAN_LABELS, type PaidPlan } from '@patiowright/core';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { SelectableCard } from '../../components/SelectableCard';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { TYPOGRAPHY } from '../../constants/typography';
import { useFontScale } from '../../hooks/useFontScale';
import { useMe } from '../../hooks/useMe';
import { describeBillingPeriod } from './billingPeriod';
import { describeRenewal, PLAN_BENEFITS } from './planText';
import type { PlanOffer } from './usePlanOffer';

const PRICE_SKELETON_WIDTH = 104;

type PlanCardProps = {
  plan: PaidPlan;
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function PlanCard({ plan, offer, ...cardProps }: PlanCardProps) {
  const isCurrent = useMe().team.plan === plan;
  const subscription = offer.account?.subscription;
  const renewal = subscription?.plan === plan ? describeRenewal(subscription) : null;
  const product = offer.status === 'ready' ? offer.products[plan] : null;
  const priceSuffix = product && describeBillingPeriod(product.billingPeriod).priceSuffix;
  const price = product && `${product.localizedPrice} ${priceSuffix}`;
  const label = [PLAN_LABELS[plan], price, isCurrent && 'Current plan', renewal, ...PLAN_BENEFITS[plan]]
    .filter(Boolean)
    .join(', ');

  return (
    <SelectableCard {...cardProps} label={label}>
      <Column gap="small" style={styles.content}>
        <Row justify="space-between" style={styles.titleRow}>
          <Row>
            <Text variant="title">{PLAN_LABELS[plan]}</Text>
            {isCurrent && <StatusBadge label="Current" tone="success" />}
          </Row>
          {product && (
            <Row gap="xsmall" align="baseline">
              <Text variant="heading">{product.localizedPrice}</Text>
              <Text variant="caption" color="textSecondary">
                {priceSuffix}
              </Text>
            </Row>
          )}
          {offer.status === 'loading' && (
            <SkeletonGroup label="Loading the price">
              <Skeleton width={PRICE_SKELETON_WIDTH} />
            </SkeletonGroup>
          )}
        </Row>
        {renewal !== null && (
          <Text variant="label" color="textSecondary">
            {renewal}
          </Text>
        )}
        <BenefitList plan={plan} />
      </Column>
    </SelectableCard>
  );
}

function BenefitList({ plan }: { plan: PaidPlan }) {
  const lineHeight = TYPOGRAPHY.label.lineHeight * useFontScale();
  return (
    <Column gap="xsmall">
      {PLAN_BENEFITS[plan].map(benefit => (
        <Row key={benefit} align="flex-start">
          <Column justify="center" style={{ height: lineHeight }}>
            <Icon name="check" size="small" color="success" />
          </Column>
          <Text variant="label" weight="regular" isFlexible>
            {benefit}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.large, paddingTop: SPACING.medium, paddingBottom: SPACING.large },
  titleRow: { flexWrap: 'wrap' },
});
