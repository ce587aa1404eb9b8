import { countDesignWarnings, type DesignSpec } from '@patiowright/core';
import { useDeferredValue, useMemo } from 'react';
import { Chip } from '../../../components/Chip';
import { useCatalog } from '../../../hooks/useCatalog';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

type ChecksChipProps = { spec: DesignSpec; onPress: () => void };

export function ChecksChip({ spec, onPress }: ChecksChipProps) {
  const isNarrow = useIsNarrowWindow();
  const catalog = useCatalog();
  const deferredSpec = useDeferredValue(spec);
  const warningCount = useMemo(() => countDesignWarnings(deferredSpec, catalog), [deferredSpec, catalog]);
  if (warningCount === 0) {
    return null;
  }

  const label = `${warningCount} to check`;
  return (
    <Chip
      tone="warning"
      icon="alert-outline"
      aria-label={label}
      label={isNarrow ? String(warningCount) : label}
      onPress={onPress}
    />
  );
}
