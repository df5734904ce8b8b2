import { AppState, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { AppLifecycle, DeviceInfo, Haptics } from '../../domain/platform/device';

export const nativeDeviceInfo: DeviceInfo = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  locale: Intl.DateTimeFormat().resolvedOptions().locale,
};

export const nativeHaptics: Haptics = {
  triggerSelection: () => trigger('impactLight'),
};

export const nativeLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',

  subscribe(onChange) {
    // On iOS, `inactive` is a system dialog or the app switcher over the visible app.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        onChange(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
