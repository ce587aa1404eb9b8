import { formatCount, hasEntitlement, type Feature } from '@patiowright/core';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LockedFeatureState } from '../../components/LockedFeatureState';
import { RequestErrorState } from '../../components/RequestErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import type { DocumentSource } from '../../store/api/documentsApi';
import { DocumentPages } from './DocumentPages';
import { useDocument } from './useDocument';
import { useShareDocument } from './useShareDocument';

const DOCUMENT_TYPES: Record<DocumentSource['type'], { title: string; feature: Feature }> = {
  quote: { title: 'Quote PDF', feature: 'quotePdf' },
  orderQuote: { title: 'Quote PDF', feature: 'quotePdf' },
  orderDrawings: { title: 'Plans PDF', feature: 'drawings' },
  versionDrawings: { title: 'Plans PDF', feature: 'drawings' },
};

export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>) {
  const { source } = route.params;
  const { title, feature } = DOCUMENT_TYPES[source.type];
  const { shareDocument, isSharing } = useShareDocument(source);
  const { plan } = useMe().team;
  // A team that has left Pro keeps the documents of its orders.
  const isLocked = !hasEntitlement(plan, feature) && !('orderId' in source);
  const { linkQuery, pageCount, hasViewerFailed, retryViewer, viewerCallbacks } = useDocument(source, { isLocked });
  const subtitle = pageCount && !isLocked ? formatCount(pageCount, 'page') : undefined;
  const header = <ScreenHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />;

  if (isLocked) {
    return (
      <Screen header={header}>
        <LockedFeatureState
          feature={feature}
          title="PDFs come with Pro"
          message="Send a finished proposal, or plans that an installer can build from."
          onUpgrade={() => navigation.navigate('Upgrade', { feature })}
        />
      </Screen>
    );
  }
  if (linkQuery.error) {
    return (
      <Screen header={header}>
        <RequestErrorState query={linkQuery} />
      </Screen>
    );
  }
  if (hasViewerFailed) {
    return (
      <Screen header={header}>
        <ErrorState message="We couldn’t open this PDF." isRetrying={linkQuery.isFetching} onRetry={retryViewer} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Share"
          icon="export-variant"
          isBusy={isSharing}
          isDisabled={!linkQuery.data}
          onPress={shareDocument}
        />
      }
    >
      <DocumentPages url={linkQuery.data?.pdfUrl} isLoading={!pageCount} {...viewerCallbacks} />
    </Screen>
  );
}
