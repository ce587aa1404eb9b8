import { Banner } from '../../components/Banner';
import { SaveErrorBanner } from '../../components/design/SaveErrorBanner';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSaveDesign } from '../../hooks/useSaveDesign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LocalDesign } from '../../store/designs/localDesign';
import { AdjustmentButtons } from './AdjustmentButtons';
import type { KitchenControls } from './kitchenControls';
import type { RenderUpload } from './useRenderUpload';

export type PlacementStatusProps = { design: LocalDesign; controls: KitchenControls; upload: RenderUpload };

/** The upload's progress or what prevents it, and otherwise the buttons that adjust the kitchen. */
export function PlacementStatus({ design, controls, upload }: PlacementStatusProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const saveDesign = useSaveDesign(design.id);

  if (upload.progress !== null) {
    return (
      <Column gap="small">
        <Text variant="label">Sending your photo…</Text>
        <ProgressBar label="Sending your photo" progress={upload.progress} />
      </Column>
    );
  }
  if (upload.errorMessage) {
    return (
      <Column gap="small">
        <Banner tone="error" message={upload.errorMessage} />
        <AdjustmentButtons controls={controls} />
      </Column>
    );
  }
  if (!isOnline) {
    return <Banner tone="neutral" icon="cloud-off-outline" message="Renders need a connection." />;
  }
  if (design.saveStatus === 'unsaved') {
    const action = { label: 'Save', onPress: () => saveDesign() };
    return <Banner tone="primary" icon="content-save-outline" message="Save your design first." action={action} />;
  }
  if (design.saveStatus === 'waiting') {
    return (
      <Banner tone="neutral" icon="cloud-upload-outline" message="You can create a render once your design syncs." />
    );
  }
  if (design.saveStatus === 'notSaved') {
    return (
      <SaveErrorBanner designId={design.id} onSavedAsNew={designId => navigation.popTo('Designer', { designId })} />
    );
  }
  return <AdjustmentButtons controls={controls} />;
}
