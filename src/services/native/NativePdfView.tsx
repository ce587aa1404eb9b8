import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../pdfView';

const FIT_TO_WIDTH = 0;
const MAX_SCALE = 5;

export function NativePdfView({ url, onLoad, onError }: PdfViewProps) {
  return (
    <Pdf
      // Every signed URL differs, so the default name, a hash of the URL, would leave a file behind for each view.
      source={{ uri: url, cacheFileName: 'viewed-document.pdf' }}
      // The default skips certificate validation.
      trustAllCerts={false}
      fitPolicy={FIT_TO_WIDTH}
      maxScale={MAX_SCALE}
      onLoadComplete={onLoad}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
