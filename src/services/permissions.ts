export type PermissionName = 'camera' | 'microphone' | 'photos' | 'notifications';

/** After `denied`, the system shows no further prompt and only its Settings app can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type Permissions = {
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
};
