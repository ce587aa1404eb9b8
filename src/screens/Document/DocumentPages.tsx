import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { BORDER_WIDTH, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { PdfViewProps } from '../../services/pdfView';
import { useServices } from '../../services/ServicesContext';

type DocumentPagesProps = Omit<PdfViewProps, 'url'> & { url: string | undefined; isLoading: boolean };

/** The viewer must be mounted to load, so the skeleton covers it. */
export function DocumentPages({ url, isLoading, onLoad, onError }: DocumentPagesProps) {
  const { colors } = useAppTheme();
  const { PdfView } = useServices();
  return (
    <View style={[styles.viewport, { backgroundColor: colors.border }]}>
      {url ? <PdfView key={url} url={url} onLoad={onLoad} onError={onError} /> : null}
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
          <SkeletonGroup label="Preparing the PDF" style={styles.page}>
            <Skeleton width="35%" />
            <Skeleton width="70%" height={28} />
            <Skeleton width="50%" />
            <Skeleton height={180} />
            <Skeleton />
            <Skeleton width="80%" />
            <Skeleton height={44} />
          </SkeletonGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', paddingTop: BORDER_WIDTH },
  page: { padding: SPACING.xxlarge },
});
