import { useMe } from './useMe';

export function useIsContractor(): boolean {
  return useMe().team.accountType === 'contractor';
}
