import { getRequiredPlan, PAID_PLANS, type Feature, type PaidPlan, type SubscriptionPlan } from '@patiowright/core';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADII, SCREEN_PADDING, SHADOWS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { PlanCard } from './PlanCard';
import { FEATURE_HEADLINES, PLAN_HEADLINES } from './planText';
import { PurchaseFooter } from './PurchaseFooter';
import { UpgradeHero } from './UpgradeHero';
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
  const { colors } = useAppTheme();
  const isShortWindow = useIsShortWindow();
  const isSideBySide = useIsWideWindow();
  const teamPlan = useMe().team.plan;
  const lockedFeature = useLockedFeature(route.params?.feature);
  const offer = usePlanOffer();
  const actions = usePurchaseActions();
  const [suggestedPlan] = useState(getSuggestedPlan(teamPlan, lockedFeature));
  const [selectedPlan, setSelectedPlan] = useState(suggestedPlan);
  // The suggested plan comes first, so that a small phone shows its price without scrolling.
  const plans = [suggestedPlan, ...PAID_PLANS.filter(plan => plan !== suggestedPlan)];
  const { title, subtitle } = lockedFeature ? FEATURE_HEADLINES[lockedFeature] : PLAN_HEADLINES[teamPlan];

  const restoreButton = offer.status !== 'adminRequired' && (
    <Button
      label="Restore"
      aria-label="Restore purchases"
      variant="plain"
      isCompact
      isBusy={actions.runningAction === 'restore'}
      isDisabled={offer.status === 'offline' || actions.runningAction === 'buy'}
      onPress={actions.startRestore}
      style={styles.restoreButton}
    />
  );

  return (
    <Screen background="scene" header={<ScreenHeader onClose={navigation.goBack} actions={restoreButton} />}>
      <ScrollView bounces={false} contentContainerStyle={styles.growing}>
        {!isShortWindow && <UpgradeHero />}
        <Column
          gap="medium"
          style={[styles.panel, isShortWindow ? styles.growing : styles.raised, { backgroundColor: colors.surface }]}
        >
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
        </Column>
      </ScrollView>
      {isShortWindow && <Divider />}
      <PurchaseFooter selectedPlan={selectedPlan} offer={offer} actions={actions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  restoreButton: { marginRight: -SCREEN_PADDING },
  planRow: { flexDirection: 'row' },
  planInRow: { flex: 1 },
  growing: { flexGrow: 1 },
  panel: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xlarge,
    paddingBottom: SPACING.small,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  raised: { boxShadow: SHADOWS.sheet },
});
