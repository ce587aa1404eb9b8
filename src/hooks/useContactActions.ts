import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

type ContactActions = {
  callNumber: (phone: string) => void;
  textNumber: (phone: string) => void;
  writeEmail: (email: string, subject?: string) => void;
};

/** Drops the punctuation and any extension, whose digits would otherwise become part of the number. */
function getDialableNumber(phone: string): string {
  return phone.replace(/[a-z].*$/i, '').replace(/[^\d+]/g, '');
}

/** Each action opens the device's app for it, or says that there is none. */
export function useContactActions(): ContactActions {
  const { openUrl } = useServices();
  const { showToast } = useToast();

  function openApp(url: string, failureMessage: string): void {
    openUrl(url).catch(() => showToast({ message: failureMessage, tone: 'error' }));
  }

  return {
    callNumber: phone => openApp(`tel:${getDialableNumber(phone)}`, 'This device can’t make calls.'),
    textNumber: phone => openApp(`sms:${getDialableNumber(phone)}`, 'This device can’t send texts.'),
    writeEmail(email, subject) {
      const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
      openApp(`mailto:${email}${query}`, 'This device has no mail app.');
    },
  };
}
