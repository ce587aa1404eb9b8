import { useIsContractor } from '../../hooks/useIsContractor';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsClientView, toggleClientView } from '../../store/quoteSettings/clientViewSlice';

type ClientView = {
  /** The client is looking, so the screen shows neither markup nor cost. */
  isClientView: boolean;
  toggleClientView: () => void;
};

export function useClientView(): ClientView {
  const dispatch = useAppDispatch();
  const isContractor = useIsContractor();
  const isClientView = useAppSelector(selectIsClientView) && isContractor;
  return { isClientView, toggleClientView: () => dispatch(toggleClientView()) };
}
