import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDesignQuery } from '../../hooks/useDesignQuery';
import type { QueryState } from '../../store/api/queryState';
import { selectIsDesignLoaded } from '../../store/designs/designSelectors';
import { flushDrafts } from '../../store/drafts/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { historyCleared } from '../../store/workingDesign/workingDesignSlice';

/** Loads a design for editing, and writes its draft when the screen loses focus. It does not re-render on an edit. */
export function useOpenDesign(designId: string): { isLoaded: boolean; query: QueryState } {
  const dispatch = useAppDispatch();
  const query = useDesignQuery(designId);
  const isLoaded = useAppSelector(state => selectIsDesignLoaded(state, designId));

  useFocusEffect(useCallback(() => () => dispatch(flushDrafts()), [dispatch]));

  useEffect(
    () => () => {
      dispatch(historyCleared(designId));
    },
    [dispatch, designId],
  );

  return { isLoaded, query };
}
