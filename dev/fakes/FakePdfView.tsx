import { useEffect } from 'react';
import { Text } from 'react-native';
import type { PdfViewProps } from '../../src/services/pdfView';

/** Shows the URL in place of the pages, and reports one page without downloading the file. */
export function FakePdfView({ url, onLoad }: PdfViewProps) {
  useEffect(() => onLoad(1), [onLoad]);
  return <Text aria-label="PDF">{url}</Text>;
}
