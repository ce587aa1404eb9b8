import { useState } from 'react';
import { useMe } from '../../hooks/useMe';
import type { AiConsentSheetProps } from './AiConsentSheet';

export type AiConsent = {
  /** Runs `action` at once, or after the user has consented in the sheet. */
  runWithConsent: (action: () => void) => void;
  consentSheetProps: AiConsentSheetProps;
};

export function useAiConsent(): AiConsent {
  const { hasAiConsent } = useMe().user;
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  return {
    runWithConsent: action => (hasAiConsent ? action() : setPending({ action })),
    consentSheetProps: {
      isOpen: pending !== null,
      onConsent() {
        setPending(null);
        pending?.action();
      },
      onClose: () => setPending(null),
    },
  };
}
