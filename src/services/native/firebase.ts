import { getApps } from '@react-native-firebase/app';

/** False in a debug build without the Firebase files, where every other Firebase call throws. */
export function isFirebaseConfigured(): boolean {
  return getApps().length > 0;
}
