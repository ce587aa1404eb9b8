import { isHigherPlan, PLAN_LABELS, type PaidPlan } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CaptionLink } from '../../components/CaptionLink';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useLegalPages } from '../../hooks/useLegalPages';
import { useMe } from '../../hooks/useMe';
import { describeBillingPeriod } from './billingPeriod';
import { OfferNotice } from './OfferNotice';
import { OutcomeNotice } from './OutcomeNotice';
import type { PlanOffer } from './usePlanOffer';
import type { PurchaseActions } from './usePurchaseActions';

type PurchaseFooterProps = { selectedPlan: PaidPlan; offer: PlanOffer; actions: PurchaseActions };

export function PurchaseFooter({ selectedPlan, offer, actions }: PurchaseFooterProps) {
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  const canManagePlan = offer.status !== 'adminRequired' && offer.status !== 'otherStore';
  const subscription = offer.account?.subscription;
  const isSelectedPlanEnding = subscription?.plan === selectedPlan && !subscription.isRenewing;
  const frequency =
    offer.status === 'ready'
      ? describeBillingPeriod(offer.products[selectedPlan].billingPeriod).frequency
      : 'automatically';

  return (
    <Column gap="small" style={styles.footer}>
      <OfferNotice offer={offer} />
      {actions.lastOutcome && <OutcomeNotice outcome={actions.lastOutcome} />}
      {canManagePlan && <PlanButton selectedPlan={selectedPlan} offer={offer} actions={actions} />}
      <Column gap="xxsmall">
        {canManagePlan && !isSelectedPlanEnding && (
          <Text variant="caption" color="textSecondary" align="center">
            Renews {frequency} until you cancel.
          </Text>
        )}
        <Row gap="large" justify="center" style={styles.links}>
          {canManagePlan && <CaptionLink label="Manage or cancel" onPress={actions.openManagement} />}
          <CaptionLink label="Terms" onPress={openTerms} />
          <CaptionLink label="Privacy" onPress={openPrivacyPolicy} />
        </Row>
      </Column>
    </Column>
  );
}

function PlanButton({ selectedPlan, offer, actions }: PurchaseFooterProps) {
  const { plan } = useMe().team;
  if (offer.account?.subscription?.isInGracePeriod) {
    return <Button label="Update payment" onPress={actions.openManagement} />;
  }
  if (selectedPlan === plan || selectedPlan === offer.account?.subscription?.scheduledPlan) {
    return <Button label="Manage subscription" variant="secondary" onPress={actions.openManagement} />;
  }
  const outcomeStatus = actions.lastOutcome?.status;
  if (outcomeStatus === 'unconfirmed') {
    return <Button label="Check again" variant="secondary" onPress={actions.startRestore} />;
  }
  const planLabel = PLAN_LABELS[selectedPlan];
  return (
    <Button
      label={isHigherPlan(selectedPlan, plan) ? `Upgrade to ${planLabel}` : `Switch to ${planLabel} at renewal`}
      isBusy={actions.runningAction === 'buy'}
      isDisabled={offer.status !== 'ready' || actions.runningAction === 'restore' || outcomeStatus === 'pending'}
      onPress={() => offer.account && actions.startPurchase(offer.account, selectedPlan)}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.small },
  links: { flexWrap: 'wrap' },
});
