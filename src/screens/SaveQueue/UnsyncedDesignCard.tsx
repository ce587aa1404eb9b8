import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DesignPreview } from '../../components/design/DesignPreview';
import { SaveErrorBanner } from '../../components/design/SaveErrorBanner';
import { formatSaveStatus } from '../../components/design/saveStatus';
import { useDesignImages } from '../../components/design/useDesignImages';
import { ListRow } from '../../components/ListRow';
import { RADII, SPACING } from '../../constants/layout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LocalDesign } from '../../store/designs/localDesign';
import { QueueEntryRows } from './QueueEntryRows';
import { QuoteEditRow } from './QuoteEditRow';

const PREVIEW_WIDTH = 88;

export function UnsyncedDesignCard({ design }: { design: LocalDesign }) {
  const navigation = useAppNavigation();
  const images = useDesignImages(design);
  // This screen can be above a Designer, and two Designers of one design would share its lock and history.
  const openDesigner = (designId: string) => {
    navigation.popToTop();
    navigation.navigate('Designer', { designId });
  };

  return (
    <Card>
      <ListRow
        title={design.name}
        subtitle={formatSaveStatus(design)}
        maxTitleLineCount={2}
        leading={<DesignPreview spec={design.spec} {...images} isCompact style={styles.preview} />}
        onPress={() => openDesigner(design.id)}
      />
      <SaveErrorBanner designId={design.id} onSavedAsNew={openDesigner} style={styles.error} />
      <QueueEntryRows designId={design.id} />
      {design.hasPendingQuoteEdit && design.version !== null && <QuoteEditRow designId={design.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_WIDTH, marginVertical: SPACING.xsmall, borderRadius: RADII.small },
  error: { marginHorizontal: SPACING.medium, marginBottom: SPACING.medium },
});
