import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

/** Returns the function that opens `url` in the device's app for it, or shows `failureMessage` when there is none. */
export function useOpenUrl(): (url: string, failureMessage: string) => void {
  const { openUrl } = useServices();
  const { showToast } = useToast();
  return (url, failureMessage) => {
    openUrl(url).catch(() => showToast({ message: failureMessage, tone: 'error' }));
  };
}
