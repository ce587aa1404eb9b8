import { getCheckoutOutcome, type CheckoutOutcome } from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Column } from '../../components/Stack';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useServices } from '../../services/ServicesContext';
import { CheckoutSkeleton } from './CheckoutSkeleton';

type CheckoutPageProps = { url: string | undefined; onFinish: (outcome: CheckoutOutcome) => void };

/** The web view must be mounted to load, so the skeleton covers it. */
export function CheckoutPage({ url, onFinish }: CheckoutPageProps) {
  const { colors } = useAppTheme();
  const { CheckoutView } = useServices();
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');

  function interceptReturnUrl(nextUrl: string): boolean {
    const outcome = getCheckoutOutcome(nextUrl);
    if (outcome) {
      onFinish(outcome);
    }
    return !outcome;
  }

  if (loadState === 'failed') {
    return (
      <ErrorState
        message="We couldn’t open checkout. Trying again won’t charge you twice."
        onRetry={() => setLoadState('loading')}
      />
    );
  }
  return (
    <Column isFlexible>
      {url ? (
        <CheckoutView
          url={url}
          shouldLoadUrl={interceptReturnUrl}
          onLoad={() => setLoadState('loaded')}
          onError={() => setLoadState('failed')}
        />
      ) : null}
      {loadState === 'loading' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
          <CheckoutSkeleton />
        </View>
      )}
    </Column>
  );
}
