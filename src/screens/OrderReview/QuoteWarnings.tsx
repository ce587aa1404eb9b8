import { listQuoteWarnings, type Quote } from '@patiowright/core';
import { useMemo, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFixDesignAction } from '../../components/quote/useFixDesignAction';
import { Sheet } from '../../components/Sheet';

const SUMMARY_MESSAGE = 'Unless you fix them, it’s built this way.';

type WarningSummaryProps = { warnings: string[]; onFix: () => void };

export function QuoteWarnings({ quote: { designId, snapshot } }: { quote: Quote }) {
  const fixAction = useFixDesignAction(designId);
  const warnings = useMemo(() => listQuoteWarnings(snapshot), [snapshot]);
  if (warnings.length === 0) {
    return null;
  }
  if (warnings.length === 1) {
    return <Banner message={warnings[0]} action={fixAction} />;
  }
  return <WarningSummary warnings={warnings} onFix={fixAction.onPress} />;
}

function WarningSummary({ warnings, onFix }: WarningSummaryProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function fixDesign(): void {
    setIsSheetOpen(false);
    onFix();
  }

  return (
    <>
      <Banner
        title={`${warnings.length} design warnings.`}
        message={SUMMARY_MESSAGE}
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Design warnings"
        subtitle={SUMMARY_MESSAGE}
        gap="small"
        footer={<Button label="Fix in the design" onPress={fixDesign} />}
        onClose={() => setIsSheetOpen(false)}
      >
        {warnings.map(warning => (
          <Banner key={warning} message={warning} />
        ))}
      </Sheet>
    </>
  );
}
