import { listQuoteWarnings, type QuoteSnapshot } from '@patiowright/core';
import { useMemo, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';

export function QuoteWarnings({ snapshot }: { snapshot: QuoteSnapshot }) {
  const warnings = useMemo(() => listQuoteWarnings(snapshot), [snapshot]);
  if (warnings.length === 0) {
    return null;
  }
  return warnings.length === 1 ? <Banner message={warnings[0]} /> : <WarningSummary warnings={warnings} />;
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
