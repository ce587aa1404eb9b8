import { isDeliveryIncluded, listQuoteWarnings, type QuoteSnapshot } from '@patiowright/core';
import { useMemo, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';

export function QuoteNotices({ snapshot }: { snapshot: QuoteSnapshot }) {
  const warnings = useMemo(() => listQuoteWarnings(snapshot), [snapshot]);
  return (
    <>
      {!isDeliveryIncluded(snapshot) && (
        <Banner
          tone="neutral"
          icon="truck-outline"
          title="Delivery isn’t included."
          message="Add it to the quote, or arrange pickup with the manufacturer."
        />
      )}
      {warnings.length === 1 && <Banner message={warnings[0]} />}
      {warnings.length > 1 && <WarningSummary warnings={warnings} />}
    </>
  );
}

function WarningSummary({ warnings }: { warnings: string[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const message = 'The kitchen is built exactly as designed.';
  return (
    <>
      <Banner
        title={`${warnings.length} open warnings.`}
        message={message}
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Open warnings"
        subtitle={message}
        gap="small"
        onClose={() => setIsSheetOpen(false)}
      >
        {warnings.map(warning => (
          <Banner key={warning} message={warning} />
        ))}
      </Sheet>
    </>
  );
}
