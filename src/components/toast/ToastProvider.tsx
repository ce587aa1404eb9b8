import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../../constants/motion';
import { Toast } from './Toast';
import { ToastContext, ToastHeightContext, type ToastOptions } from './ToastContext';
import { TOAST_GAP, ToastViewport } from './ToastViewport';

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [toastHeight, setToastHeight] = useState(0);
  // The copy restarts the timer when a caller shows the same options object again.
  const controls = useMemo(
    () => ({ showToast: (options: ToastOptions) => setToast({ ...options }), hideToast: () => setToast(null) }),
    [],
  );
  const message = toast?.message;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(controls.hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <ToastContext value={controls}>
      <ToastHeightContext value={toast ? toastHeight + TOAST_GAP : 0}>{children}</ToastHeightContext>
      <ToastViewport>
        {toast && <Toast {...toast} onDismiss={controls.hideToast} onHeightChange={setToastHeight} />}
      </ToastViewport>
    </ToastContext>
  );
}
