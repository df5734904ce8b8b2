import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionManager, PermissionStatus } from '../../domain/platform/device';

const { ANDROID, IOS } = PERMISSIONS;

// The first permission decides. Android 12 ignores a request for fine location without coarse.
const LOCATION_PERMISSIONS: Record<
  'location' | 'backgroundLocation',
  [Permission, ...Permission[]]
> =
  Platform.OS === 'ios'
    ? { location: [IOS.LOCATION_WHEN_IN_USE], backgroundLocation: [IOS.LOCATION_ALWAYS] }
    : {
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
        backgroundLocation: [ANDROID.ACCESS_BACKGROUND_LOCATION],
      };

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const nativePermissionManager: PermissionManager = {
  async check(name) {
    const status =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(LOCATION_PERMISSIONS[name][0]);
    return STATUS_BY_NATIVE_STATUS[status];
  },

  async request(name) {
    if (name === 'notifications') {
      return STATUS_BY_NATIVE_STATUS[
        (await requestNotifications(['alert', 'badge', 'sound'])).status
      ];
    }
    const statuses = await requestMultiple(LOCATION_PERMISSIONS[name]);
    return STATUS_BY_NATIVE_STATUS[statuses[LOCATION_PERMISSIONS[name][0]]];
  },

  openSettings: () => openSettings('application'),
};
