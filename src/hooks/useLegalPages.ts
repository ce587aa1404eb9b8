import { useServices } from '../services/ServicesContext';

type LegalPages = { openTerms: () => Promise<void>; openPrivacyPolicy: () => Promise<void> };

export function useLegalPages(): LegalPages {
  const { apiBaseUrl, openUrl } = useServices();
  return {
    openTerms: () => openUrl(`${apiBaseUrl}/legal/terms`),
    openPrivacyPolicy: () => openUrl(`${apiBaseUrl}/legal/privacy`),
  };
}
