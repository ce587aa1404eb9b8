import type { DesignSpec } from '@patiowright/core';
import { useEffect } from 'react';
import { PermissionDeniedState } from '../../../components/PermissionDeniedState';
import { Spinner } from '../../../components/Spinner';
import { Column } from '../../../components/Stack';
import { usePermission } from '../../../hooks/usePermission';
import { ArCamera } from './ArCamera';

type ArModeProps = { spec: DesignSpec; onUsePhoto: () => void };

export function ArMode({ spec, onUsePhoto }: ArModeProps) {
  const { status, requestPermission, openSettings } = usePermission('camera');

  useEffect(() => {
    if (status === 'undetermined') {
      requestPermission();
    }
  }, [status, requestPermission]);

  if (status === 'granted') {
    return <ArCamera spec={spec} />;
  }
  if (status === 'denied') {
    return (
      <PermissionDeniedState
        icon="camera-off-outline"
        title="Turn on the camera to see it in your yard"
        message="Patiowright uses the camera to find the ground and place your kitchen at full size. Nothing is recorded."
        alternative={{ label: 'Use a photo instead', onPress: onUsePhoto }}
        onOpenSettings={openSettings}
      />
    );
  }
  return (
    <Column isFlexible justify="center">
      <Spinner size="large" />
    </Column>
  );
}
