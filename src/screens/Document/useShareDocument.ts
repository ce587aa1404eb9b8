import { useState } from 'react';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { useCreatePdfLinkMutation, type DocumentSource } from '../../store/api/documentsApi';
import { getErrorMessage } from '../../store/http/getErrorMessage';

type DocumentSharing = { shareDocument: () => Promise<void>; isSharing: boolean };

export function useShareDocument(source: DocumentSource): DocumentSharing {
  const { fileSharing } = useServices();
  const { showToast } = useToast();
  const [createPdfLink] = useCreatePdfLinkMutation();
  const [isSharing, setIsSharing] = useState(false);

  const shareDocument = async () => {
    setIsSharing(true);
    try {
      const { pdfUrl, fileName } = await createPdfLink(source).unwrap();
      await fileSharing.shareFile({ url: pdfUrl, name: fileName, mimeType: 'application/pdf' });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    } finally {
      setIsSharing(false);
    }
  };

  return { shareDocument, isSharing };
}
