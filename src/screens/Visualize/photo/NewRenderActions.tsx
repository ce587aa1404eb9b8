import { formatDate, MONTHLY_RENDER_LIMIT, type RenderQuota } from '@patiowright/core';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFeatureGate } from '../../../hooks/useFeatureGate';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { PhotoPermissionSheet } from './PhotoPermissionSheet';
import { usePhotoPicker } from './usePhotoPicker';
import { useRenderQuota } from './useRenderQuota';

function formatQuota(quota: RenderQuota | undefined): string {
  if (!quota) {
    return `Pro+ includes ${MONTHLY_RENDER_LIMIT} renders a month`;
  }
  if (quota.remainingCount === 0) {
    return `No renders left until ${formatDate(quota.resetsAt, 'UTC')}`;
  }
  return `${quota.remainingCount} of ${MONTHLY_RENDER_LIMIT} renders left this month`;
}

export function NewRenderActions({ designId }: { designId: string }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const picker = usePhotoPicker(photo => navigation.navigate('PhotoPlacement', { designId, photo }));
  const library = useFeatureGate('photoRenders', () => picker.pickPhoto('library'));
  const camera = useFeatureGate('photoRenders', () => picker.pickPhoto('camera'));
  const quota = useRenderQuota(designId);
  const buttonProps = { isLocked: camera.isLocked, isDisabled: !isOnline || quota?.remainingCount === 0 };

  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {isOnline ? formatQuota(quota) : 'New renders need a connection'}
      </Text>
      <Row>
        <Button {...buttonProps} isFlexible label="Choose photo" variant="secondary" onPress={library.requestFeature} />
        <Button {...buttonProps} isFlexible label="Take photo" onPress={camera.requestFeature} />
      </Row>
      <PhotoPermissionSheet picker={picker} />
    </>
  );
}
