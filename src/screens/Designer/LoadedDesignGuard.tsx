import type { PropsWithChildren } from 'react';
import { selectIsDesignLoaded } from '../../store/designs/designSelectors';
import { useAppSelector } from '../../store/hooks';

/** A sheet's portal outlives the Designer by one commit, in which its content must not read a deleted design. */
export function LoadedDesignGuard({ designId, children }: PropsWithChildren<{ designId: string }>) {
  const isLoaded = useAppSelector(state => selectIsDesignLoaded(state, designId));
  return isLoaded ? children : null;
}
