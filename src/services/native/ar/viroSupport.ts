import { isARSupportedOnDevice } from '@reactvision/react-viro';

export async function checkViroSupport(): Promise<boolean> {
  try {
    return (await isARSupportedOnDevice()).isARSupported;
  } catch {
    // On Android, Viro rejects for every result except SUPPORTED.
    return false;
  }
}
