import { useToast } from '../../hooks/useToast';
import type { LocalFile } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { useSaveCompanyLogoMutation } from '../../store/api/companyProfileApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';

type LogoActions = { isSaving: boolean; chooseLogo: () => void; removeLogo: () => void };

export function useLogoActions(): LogoActions {
  const { imagePicker } = useServices();
  const { showToast } = useToast();
  const [saveCompanyLogo, { isLoading }] = useSaveCompanyLogoMutation();

  async function saveLogo(image: LocalFile | null): Promise<void> {
    const { error } = await saveCompanyLogo(image);
    if (error) {
      showToast({
        message: getErrorMessage(error),
        tone: 'error',
        action: { label: 'Retry', onPress: () => saveLogo(image) },
      });
    }
  }

  // The system's photo picker hands over one picture without a permission.
  async function chooseLogo(): Promise<void> {
    try {
      const image = await imagePicker.pickImage('library');
      if (image) {
        await saveLogo(image);
      }
    } catch {
      showToast({ message: 'We couldn’t open that picture. Try another one.', tone: 'error' });
    }
  }

  return { isSaving: isLoading, chooseLogo, removeLogo: () => saveLogo(null) };
}
