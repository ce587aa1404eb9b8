import type { Feature } from '@patiowright/core';
import { useState } from 'react';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../Button';
import { Row } from '../Stack';
import { useClientView } from './useClientView';

type QuoteActionsProps = {
  pdfLabel: string;
  canOrder: boolean;
  /** Resolves to the quote to open, or to null once it has told the user why there is none. */
  getQuoteId: () => Promise<string | null> | string;
};

export function QuoteActions({ pdfLabel, canOrder, getQuoteId }: QuoteActionsProps) {
  const navigation = useAppNavigation();
  const { isClientView } = useClientView();
  const isNarrow = useIsNarrowWindow();
  const [pendingFeature, setPendingFeature] = useState<Feature | null>(null);

  async function openQuote(feature: Feature, openScreen: (quoteId: string) => void): Promise<void> {
    setPendingFeature(feature);
    const quoteId = await getQuoteId();
    setPendingFeature(null);
    if (quoteId && navigation.isFocused()) {
      openScreen(quoteId);
    }
  }
  const pdf = useFeatureGate('quotePdf', () =>
    openQuote('quotePdf', quoteId => navigation.navigate('Document', { source: { type: 'quote', quoteId } })),
  );
  const order = useFeatureGate('orders', () =>
    openQuote('orders', quoteId => navigation.navigate('OrderReview', { quoteId })),
  );

  // The order's review shows the manufacturer's price, which is the contractor's cost.
  const hasOrderButton = canOrder && !isClientView;
  return (
    <Row align="stretch">
      <Button
        label={pdfLabel}
        variant={hasOrderButton ? 'secondary' : 'primary'}
        isFlexible
        isCompact={isNarrow}
        isLocked={pdf.isLocked}
        isBusy={pendingFeature === 'quotePdf'}
        isDisabled={pendingFeature === 'orders'}
        onPress={pdf.requestFeature}
      />
      {hasOrderButton && (
        <Button
          label="Submit order"
          isFlexible
          isCompact={isNarrow}
          isLocked={order.isLocked}
          isBusy={pendingFeature === 'orders'}
          isDisabled={pendingFeature === 'quotePdf'}
          onPress={order.requestFeature}
        />
      )}
    </Row>
  );
}
