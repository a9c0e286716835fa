import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../PlatformServices';

const STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export const permissions: Permissions = {
  async requestPermission(name) {
    if (Platform.OS === 'ios') {
      const { CAMERA, PHOTO_LIBRARY } = PERMISSIONS.IOS;
      return STATUSES[
        await request(name === 'camera' ? CAMERA : PHOTO_LIBRARY)
      ];
    }
    // Android's photo picker needs no permission.
    return name === 'camera'
      ? STATUSES[await request(PERMISSIONS.ANDROID.CAMERA)]
      : 'granted';
  },
  openSettings: () => openSettings('application'),
};
