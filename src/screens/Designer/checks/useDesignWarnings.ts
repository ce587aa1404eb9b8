import { getDesignWarnings, type DesignIssue, type DesignSpec } from '@patiowright/core';
import { useDeferredValue, useMemo } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';

/** The checks search for fixes, which takes longer than a frame, so they run after an edit has been drawn. */
export function useDesignWarnings(spec: DesignSpec): DesignIssue[] {
  const catalog = useCatalog();
  const deferredSpec = useDeferredValue(spec);
  return useMemo(() => getDesignWarnings(deferredSpec, catalog), [deferredSpec, catalog]);
}
