import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useServices } from '../../services/ServicesContext';

type SceneStatus = 'loading' | 'ready' | 'failed';

type SceneStatusState = {
  status: SceneStatus;
  reportFrame: () => void;
  reportError: (error: unknown) => void;
  retryLoading: () => void;
};

export function useSceneStatus(onReady: (() => void) | undefined): SceneStatusState {
  const { crashReporter } = useServices();
  const [status, setStatus] = useState<SceneStatus>('loading');
  const notifyReady = useEffectEvent(() => onReady?.());

  useEffect(() => {
    if (status === 'ready') {
      notifyReady();
    }
  }, [status]);

  const reportError = useCallback(
    (error: unknown) => {
      crashReporter.recordError(error instanceof Error ? error : new Error(`Scene failed to load: ${String(error)}`));
      setStatus('failed');
    },
    [crashReporter],
  );

  const reportFrame = useStableCallback(() => {
    if (status === 'loading') {
      setStatus('ready');
    }
  });

  return { status, reportFrame, reportError, retryLoading: () => setStatus('loading') };
}
