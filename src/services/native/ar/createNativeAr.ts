import { lazy } from 'react';
import type { Ar } from '../../ar';

// Viro registers dozens of native components when it is evaluated, so it loads on first use.
const CameraView = lazy(async () => ({ default: (await import('./ViroCameraView')).ViroCameraView }));

async function checkSupport(): Promise<boolean> {
  try {
    const { isARSupportedOnDevice } = await import('@reactvision/react-viro');
    return (await isARSupportedOnDevice()).isARSupported;
  } catch {
    // On Android, Viro rejects for every result except SUPPORTED.
    return false;
  }
}

export function createNativeAr(): Ar {
  return { checkSupport, CameraView };
}
