import type { DesignSpec } from '@patiowright/core';
import { Chip } from '../../../components/Chip';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useDesignWarnings } from './useDesignWarnings';

type ChecksChipProps = { spec: DesignSpec; onPress: () => void };

export function ChecksChip({ spec, onPress }: ChecksChipProps) {
  const isNarrow = useIsNarrowWindow();
  const warningCount = useDesignWarnings(spec).length;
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
