import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission as SystemPermission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

type MediaPermissionName = Exclude<PermissionName, 'notifications'>;

const IOS_PERMISSIONS: Record<MediaPermissionName, SystemPermission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  // The microphone is used only for dictation, which iOS guards with a second permission.
  microphone: [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION],
  photos: [PERMISSIONS.IOS.PHOTO_LIBRARY],
};

const ANDROID_PERMISSIONS: Record<MediaPermissionName, SystemPermission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  // The system photo picker needs no permission.
  photos: [],
};

// In react-native-permissions, `denied` means that a prompt is still possible and `blocked` that it is not.
const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

/** Stops at the first system permission that is not granted, so a refusal is not followed by another prompt. */
async function resolveStatus(
  name: MediaPermissionName,
  getSystemStatus: (permission: SystemPermission) => Promise<SystemStatus>,
): Promise<PermissionStatus> {
  const systemPermissions = Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
  for (const permission of systemPermissions) {
    const status = STATUS_BY_SYSTEM_STATUS[await getSystemStatus(permission)];
    if (status !== 'granted') {
      return status;
    }
  }
  return 'granted';
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    const { status } = await checkNotifications();
    return STATUS_BY_SYSTEM_STATUS[status];
  }
  return resolveStatus(name, check);
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') {
    const { status } = await requestNotifications(['alert', 'sound']);
    return STATUS_BY_SYSTEM_STATUS[status];
  }
  return resolveStatus(name, request);
}

export function createNativePermissions(): Permissions {
  return { checkPermission, requestPermission, openSettings: () => openSettings('application') };
}
