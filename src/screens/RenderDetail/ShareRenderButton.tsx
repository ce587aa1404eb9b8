import { useState } from 'react';
import { Button } from '../../components/Button';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';

type ShareRenderButtonProps = { resultUrl: string; designName: string };

export function ShareRenderButton({ resultUrl, designName }: ShareRenderButtonProps) {
  const { fileSharing } = useServices();
  const { showToast } = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareRender(): Promise<void> {
    setIsSharing(true);
    try {
      await fileSharing.shareFile({
        url: resultUrl,
        name: `${designName} AI illustration.jpg`,
        mimeType: 'image/jpeg',
      });
    } catch {
      showToast({ message: 'We couldn’t share this picture. Check your connection and try again.', tone: 'error' });
    } finally {
      setIsSharing(false);
    }
  }

  return <Button label="Share" icon="export-variant" isBusy={isSharing} onPress={shareRender} />;
}
