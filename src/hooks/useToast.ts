import { useContext } from 'react';
import { ToastContext, type ToastControls } from '../components/toast/ToastContext';

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) {
    throw new Error('useToast must be called inside an OverlayProvider');
  }
  return controls;
}
