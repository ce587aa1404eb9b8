import { useMe } from '../../hooks/useMe';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clientViewToggled, selectIsClientView } from '../../store/quoteSettings/clientViewSlice';

type ClientView = {
  isContractor: boolean;
  /** The client is looking, so the screen shows neither markup nor cost. */
  isClientView: boolean;
  toggleClientView: () => void;
};

export function useClientView(): ClientView {
  const dispatch = useAppDispatch();
  const isContractor = useMe().team.accountType === 'contractor';
  const isClientView = useAppSelector(selectIsClientView) && isContractor;
  return { isContractor, isClientView, toggleClientView: () => dispatch(clientViewToggled()) };
}
