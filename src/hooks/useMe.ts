import type { Me } from '@patiowright/core';
import { selectMe } from '../store/api/meApi';
import { useAppSelector } from '../store/hooks';

/** Returns the signed-in user and their team, which are loaded before any signed-in screen mounts. */
export function useMe(): Me {
  const me = useAppSelector(selectMe);
  if (!me) {
    throw new Error('useMe must be called below SignedInGate');
  }
  return me;
}
