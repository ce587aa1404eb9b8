import { StyleSheet } from 'react-native';
import { AiConsentSheet } from '../../components/ai/AiConsentSheet';
import { useAiConsent } from '../../components/ai/useAiConsent';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { PlacementStatus, type PlacementStatusProps } from './PlacementStatus';

/** The height of the adjustment buttons, so that the photo keeps its size when a status replaces them. */
const STATUS_MIN_HEIGHT = 66;

type PlacementFooterProps = PlacementStatusProps & { isSceneReady: boolean };

export function PlacementFooter({ design, controls, upload, isSceneReady }: PlacementFooterProps) {
  const isOnline = useIsOnline();
  const { runWithConsent, consentSheetProps } = useAiConsent();
  // A render belongs to a version, so the server must have the design that is on the screen.
  const savedVersion = design.saveStatus === 'saved' ? design.version : null;

  function submitRender(): void {
    if (savedVersion !== null) {
      runWithConsent(() => upload.startUpload(savedVersion));
    }
  }

  return (
    <>
      <Column justify="center" style={styles.status}>
        <PlacementStatus design={design} controls={controls} upload={upload} />
      </Column>
      <Button
        label={upload.errorMessage ? 'Retry' : 'Create render'}
        icon={upload.errorMessage ? 'refresh' : 'creation'}
        isBusy={upload.progress !== null || design.saveStatus === 'saving'}
        isDisabled={!isOnline || !isSceneReady || savedVersion === null}
        onPress={submitRender}
      />
      <AiConsentSheet {...consentSheetProps} />
    </>
  );
}

const styles = StyleSheet.create({ status: { minHeight: STATUS_MIN_HEIGHT } });
