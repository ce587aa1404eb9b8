import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AiConsentSheet } from '../../components/ai/AiConsentSheet';
import { useAiConsent } from '../../components/ai/useAiConsent';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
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

/** That of the adjustment buttons, so that the photo keeps its size when a status replaces them. */
const STATUS_MIN_HEIGHT = 66;

type PlacementFooterProps = {
  design: LocalDesign;
  controls: KitchenControls;
  upload: RenderUpload;
  isSceneReady: boolean;
};

export function PlacementFooter({ design, controls, upload, isSceneReady }: PlacementFooterProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const saveDesign = useSaveDesign(design.id);
  const { runWithConsent, consentSheetProps } = useAiConsent();
  // A render belongs to a version, so the server must have the design that is on the screen.
  const savedVersion = design.saveStatus === 'saved' ? design.version : null;

  function renderStatus(): ReactNode {
    if (upload.progress !== null) {
      return (
        <Column gap="small">
          <Text variant="label">Sending your photo…</Text>
          <ProgressBar label="Sending your photo" progress={upload.progress} />
        </Column>
      );
    }
    if (upload.errorMessage) {
      return <Banner tone="error" message={upload.errorMessage} />;
    }
    if (!isOnline) {
      return <Banner tone="neutral" icon="cloud-off-outline" message="Renders need a connection." />;
    }
    if (design.saveStatus === 'unsaved') {
      const action = { label: 'Save', onPress: () => saveDesign() };
      return <Banner tone="primary" icon="content-save-outline" message="Save your design first." action={action} />;
    }
    if (design.saveStatus === 'notSaved') {
      return (
        <SaveErrorBanner designId={design.id} onSavedAsNew={designId => navigation.popTo('Designer', { designId })} />
      );
    }
    return <AdjustmentButtons controls={controls} />;
  }

  function submitRender(): void {
    if (savedVersion !== null) {
      runWithConsent(() => upload.startUpload(savedVersion));
    }
  }

  return (
    <>
      <Column justify="center" style={styles.status}>
        {renderStatus()}
      </Column>
      <Button
        label={upload.errorMessage ? 'Retry' : 'Create render'}
        icon={upload.errorMessage ? 'refresh' : 'creation'}
        isBusy={upload.progress !== null || design.saveStatus === 'saving'}
        isDisabled={!isSceneReady || savedVersion === null}
        onPress={submitRender}
      />
      <AiConsentSheet {...consentSheetProps} />
    </>
  );
}

const styles = StyleSheet.create({ status: { minHeight: STATUS_MIN_HEIGHT } });
