import { getDesignWarnings, listDiscontinuedLines } from '@patiowright/core';
import { useMemo } from 'react';
import { Banner } from '../../components/Banner';
import { useFixDesignAction } from '../../components/quote/useFixDesignAction';
import { useCatalog } from '../../hooks/useCatalog';
import type { WorkingQuoteProps } from './useWorkingQuote';

export function DesignWarnings({ quote: { design, price, editSettings } }: WorkingQuoteProps) {
  const fixAction = useFixDesignAction(design.id);
  const catalog = useCatalog();
  const powerWarning = useMemo(
    () => getDesignWarnings(design.spec, catalog).find(warning => warning.code === 'missingOutlet'),
    [design.spec, catalog],
  );
  const createRemoveAction = (sku: string) => ({
    label: 'Remove',
    onPress: () => editSettings({ addOns: { [sku]: null } }),
  });

  return (
    <>
      {listDiscontinuedLines(price.lines, catalog).map(line => (
        <Banner
          key={line.id}
          tone="error"
          message={`${line.description} is no longer sold.`}
          action={line.groupId === 'extras' && line.sku ? createRemoveAction(line.sku) : fixAction}
        />
      ))}
      {powerWarning && <Banner icon="power-plug-outline" message={powerWarning.message} action={fixAction} />}
    </>
  );
}
