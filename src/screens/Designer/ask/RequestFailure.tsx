import { Banner } from '../../../components/Banner';
import { useFeatureGate } from '../../../hooks/useFeatureGate';
import { getErrorMessage } from '../../../store/http/getErrorMessage';
import { hasErrorCode } from '../../../store/http/requestError';

export function RequestFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { isLocked, requestFeature } = useFeatureGate('ask', onRetry);
  const message = getErrorMessage(error);

  if (hasErrorCode(error, 'editRejected')) {
    return <Banner title={message} message="Your design hasn’t changed." />;
  }
  return (
    <Banner
      tone="error"
      message={message}
      action={{ label: isLocked ? 'Upgrade' : 'Retry', onPress: requestFeature }}
    />
  );
}
