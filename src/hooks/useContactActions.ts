import { getDialableNumber } from '@patiowright/core';
import { useOpenUrl } from './useOpenUrl';

type ContactActions = {
  callNumber: (phone: string) => void;
  textNumber: (phone: string) => void;
  writeEmail: (email: string, subject?: string) => void;
};

export function useContactActions(): ContactActions {
  const openUrl = useOpenUrl();

  return {
    callNumber: phone => openUrl(`tel:${getDialableNumber(phone)}`, 'This device can’t make calls.'),
    textNumber: phone => openUrl(`sms:${getDialableNumber(phone)}`, 'This device can’t send texts.'),
    writeEmail(email, subject) {
      const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
      openUrl(`mailto:${email}${query}`, 'This device has no mail app.');
    },
  };
}
