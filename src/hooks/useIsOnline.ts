import { selectIsOnline } from '../store/connection/connectionSlice';
import { useAppSelector } from '../store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
