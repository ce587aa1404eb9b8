import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Action } from '../action';

/** The action that returns to the Designer with its checks open. */
export function useFixDesignAction(designId: string): Action {
  const navigation = useAppNavigation();
  return { label: 'Fix', onPress: () => navigation.popTo('Designer', { designId, sheet: 'checks' }) };
}
