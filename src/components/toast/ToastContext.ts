import { createContext } from 'react';
import type { Action } from '../action';

export type ToastTone = 'info' | 'success' | 'warning' | 'error';
export type ToastOptions = { message: string; tone?: ToastTone; action?: Action };

export type ToastControls = {
  /** Replaces the visible toast, if there is one. */
  showToast: (options: ToastOptions) => void;
  /** Has no effect unless the visible toast was shown with this `options` object. */
  hideToast: (options: ToastOptions) => void;
};

export const ToastContext = createContext<ToastControls | null>(null);

/** The height that sheets and dialogs leave free for the visible toast, or 0 without a toast. */
export const ToastHeightContext = createContext(0);
