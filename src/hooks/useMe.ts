import type { Me } from '@patiowright/core';
import { meApi } from '../store/api/meApi';
import { useAppSelector } from '../store/hooks';

const selectMeQuery = meApi.endpoints.getMe.select();

/** Returns the signed-in user and their team, which are loaded before any signed-in screen mounts. */
export function useMe(): Me {
  const me = useAppSelector(state => selectMeQuery(state).data);
  if (!me) {
    throw new Error('useMe must be called below SignedInGate');
  }
  return me;
}
