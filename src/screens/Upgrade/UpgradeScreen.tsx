import { getRequiredPlan, PAID_PLANS, type Feature, type PaidPlan, type SubscriptionPlan } from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FEATURE_HEADLINES } from '../../constants/featureHeadlines';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { PlanCard } from './PlanCard';
import { PLAN_HEADLINES } from './planText';
import { PurchaseFooter } from './PurchaseFooter';
import { RestoreButton } from './RestoreButton';
import { UpgradeLayout } from './UpgradeLayout';
import { useLockedFeature } from './useLockedFeature';
import { usePlanOffer } from './usePlanOffer';
import { usePurchaseActions } from './usePurchaseActions';

function getSuggestedPlan(teamPlan: SubscriptionPlan, lockedFeature: Feature | null): PaidPlan {
  if (lockedFeature) {
    return getRequiredPlan(lockedFeature);
  }
  return teamPlan === 'free' ? 'pro' : 'proPlus';
}

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>) {
  const isShortWindow = useIsShortWindow();
  const isLandscape = useIsLandscapeWindow();
  const isSideBySide = useIsWideWindow() && !isLandscape;
  const teamPlan = useMe().team.plan;
  const lockedFeature = useLockedFeature(route.params?.feature);
  const offer = usePlanOffer();
  const actions = usePurchaseActions();
  const [initialPlan] = useState(getSuggestedPlan(teamPlan, lockedFeature));
  const subscription = offer.account?.subscription;
  const suggestedPlan = subscription?.isInGracePeriod ? subscription.plan : initialPlan;
  const [selectedPlan = suggestedPlan, setSelectedPlan] = useState<PaidPlan>();
  // The suggested plan comes first, so that a small phone shows its price without scrolling.
  const plans = [suggestedPlan, ...PAID_PLANS.filter(plan => plan !== suggestedPlan)];
  const { title, subtitle } = lockedFeature ? FEATURE_HEADLINES[lockedFeature] : PLAN_HEADLINES[teamPlan];
  const restoreButton = offer.status !== 'adminRequired' && <RestoreButton offer={offer} actions={actions} />;

  return (
    <Screen
      background="scene"
      isFullWidth
      header={<ScreenHeader onClose={navigation.goBack} actions={restoreButton} />}
    >
      <UpgradeLayout footer={<PurchaseFooter selectedPlan={selectedPlan} offer={offer} actions={actions} />}>
        <Column gap="xsmall">
          <Text role="heading" variant={isShortWindow ? 'title' : 'headline'}>
            {title}
          </Text>
          <Text color="textSecondary">{subtitle}</Text>
        </Column>
        <Column role="radiogroup" aria-label="Plan" gap="small" style={isSideBySide && styles.planRow}>
          {plans.map(plan => (
            <PlanCard
              key={plan}
              plan={plan}
              offer={offer}
              isSelected={plan === selectedPlan}
              onPress={() => setSelectedPlan(plan)}
              style={isSideBySide && styles.planInRow}
            />
          ))}
        </Column>
      </UpgradeLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ planRow: { flexDirection: 'row' }, planInRow: { flex: 1 } });
