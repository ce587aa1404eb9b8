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
  if (isLocked) {
    const action = { label: 'Upgrade', onPress: requestFeature };
    return <Banner tone="primary" icon="lock-outline" message={message} action={action} />;
  }
  return <Banner tone="error" message={message} action={{ label: 'Retry', onPress: requestFeature }} />;
}
