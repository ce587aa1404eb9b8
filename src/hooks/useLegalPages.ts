import { useServices } from '../services/ServicesContext';
import { useOpenUrl } from './useOpenUrl';

type LegalPages = { openTerms: () => void; openPrivacyPolicy: () => void };

export function useLegalPages(): LegalPages {
  const { apiBaseUrl } = useServices();
  const openUrl = useOpenUrl();
  const openPage = (name: string) => openUrl(`${apiBaseUrl}/legal/${name}`, 'This device has no browser.');
  return { openTerms: () => openPage('terms'), openPrivacyPolicy: () => openPage('privacy') };
}
