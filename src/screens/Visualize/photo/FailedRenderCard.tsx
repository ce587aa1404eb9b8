import type { Render, RenderError } from '@patiowright/core';
import { AiConsentSheet } from '../../../components/ai/AiConsentSheet';
import { useAiConsent } from '../../../components/ai/useAiConsent';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { DeleteRenderButton } from '../../../components/render/DeleteRenderButton';
import { Row } from '../../../components/Stack';
import { useFeatureGate } from '../../../hooks/useFeatureGate';
import { useToast } from '../../../hooks/useToast';
import { useRetryRenderMutation } from '../../../store/api/rendersApi';
import { getErrorMessage } from '../../../store/http/getErrorMessage';
import { UnfinishedRenderCard } from './UnfinishedRenderCard';
import { useRenderQuota } from './useRenderQuota';

const ERROR_MESSAGES: Record<RenderError, string> = {
  photoRejected: 'The AI service wouldn’t accept this photo. Try another one.',
  modelUnavailable: 'The AI service didn’t answer.',
  interrupted: 'It was stopped partway.',
};

export function FailedRenderCard({ render, error }: { render: Render; error: RenderError }) {
  const { showToast } = useToast();
  const { runWithConsent, consentSheetProps } = useAiConsent();
  const [retryRender, { isLoading }] = useRetryRenderMutation();
  const { isLocked, requestFeature } = useFeatureGate('photoRenders', () => runWithConsent(sendRetry));
  const quota = useRenderQuota(render.designId);

  async function sendRetry(): Promise<void> {
    const result = await retryRender(render.id);
    if (result.error) {
      showToast({ message: getErrorMessage(result.error), tone: 'error' });
    }
  }

  return (
    <UnfinishedRenderCard
      render={render}
      statusIcon={<Icon name="alert-circle-outline" size="small" color="error" />}
      title="Render didn’t finish"
      message={`${ERROR_MESSAGES[error]} This attempt didn’t use up a render.`}
    >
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
            isDisabled={quota?.remainingCount === 0}
            onPress={requestFeature}
          />
        )}
        <DeleteRenderButton render={render} />
      </Row>
      <AiConsentSheet {...consentSheetProps} />
    </UnfinishedRenderCard>
  );
}
