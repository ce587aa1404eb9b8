import type { Render, RenderError } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { AiConsentSheet } from '../../../components/ai/AiConsentSheet';
import { useAiConsent } from '../../../components/ai/useAiConsent';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { DeleteRenderButton } from '../../../components/render/DeleteRenderButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useFeatureGate } from '../../../hooks/useFeatureGate';
import { useToast } from '../../../hooks/useToast';
import { useRetryRenderMutation } from '../../../store/api/rendersApi';
import { getErrorMessage } from '../../../store/http/getErrorMessage';

const ERROR_MESSAGES: Record<RenderError, string> = {
  photoRejected: 'The AI service wouldn’t accept this photo. Try another one.',
  modelUnavailable: 'The AI service didn’t answer.',
  interrupted: 'Something went wrong on our side.',
};

export function RenderFailure({ render, error }: { render: Render; error: RenderError }) {
  const { showToast } = useToast();
  const { runWithConsent, consentSheetProps } = useAiConsent();
  const [retryRender, { isLoading }] = useRetryRenderMutation();
  const { isLocked, requestFeature } = useFeatureGate('photoRenders', () => runWithConsent(sendRetry));

  async function sendRetry(): Promise<void> {
    const result = await retryRender(render.id);
    if (result.error) {
      showToast({ message: getErrorMessage(result.error), tone: 'error' });
    }
  }

  return (
    <Column gap="medium" style={styles.content}>
      <Row gap="medium">
        <IconTile icon="alert-circle-outline" tone="error" />
        <Column isFlexible>
          <Text weight="semibold">This render didn’t finish</Text>
          <Text variant="caption" color="textSecondary">
            {`${ERROR_MESSAGES[error]} It doesn’t count toward your monthly renders.`}
          </Text>
        </Column>
      </Row>
      <Row justify="flex-end">
        {error !== 'photoRejected' && (
          <Button
            label="Retry"
            icon="refresh"
            variant="secondary"
            isCompact
            isFlexible
            isBusy={isLoading}
            isLocked={isLocked}
            onPress={requestFeature}
          />
        )}
        <DeleteRenderButton render={render} />
      </Row>
      <AiConsentSheet {...consentSheetProps} />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium } });
