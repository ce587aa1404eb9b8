import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../../constants/motion';
import { Toast } from './Toast';
import { ToastContext, ToastHeightContext, type ToastControls, type ToastOptions } from './ToastContext';
import { TOAST_GAP, ToastViewport } from './ToastViewport';

export function ToastProvider({ children }: PropsWithChildren) {
  // The wrapper object restarts the timer when a caller shows the same options again.
  const [toast, setToast] = useState<{ options: ToastOptions } | null>(null);
  const [toastHeight, setToastHeight] = useState(0);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: options => setToast({ options }),
      hideToast: options => setToast(visibleToast => (visibleToast?.options === options ? null : visibleToast)),
    }),
    [],
  );
  const message = toast?.options.message;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), toast.options.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <ToastContext value={controls}>
      <ToastHeightContext value={toast ? toastHeight + TOAST_GAP : 0}>{children}</ToastHeightContext>
      <ToastViewport>
        {toast && <Toast {...toast.options} onDismiss={() => setToast(null)} onHeightChange={setToastHeight} />}
      </ToastViewport>
    </ToastContext>
  );
}
