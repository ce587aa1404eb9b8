import { lazy } from 'react';
import type { Ar } from '../../ar';

// Viro registers dozens of native components when it is evaluated, so it loads on first use.
const CameraView = lazy(async () => ({ default: (await import('./ViroCameraView')).ViroCameraView }));

async function checkSupport(): Promise<boolean> {
  const { checkViroSupport } = await import('./viroSupport');
  return checkViroSupport();
}

export function createNativeAr(): Ar {
  return { checkSupport, CameraView };
}
