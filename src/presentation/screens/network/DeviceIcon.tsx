import { useStore } from 'zustand';
import { getDeviceIconsStore } from '../../../data/store/device-icons.store';
import type { DeviceClass } from '../../../domain/network/device-class';
import type { NetDevice } from '../../../domain/network/net-device';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import type { Tone } from '../../constants/theme';
import { useApp, useRouterId } from '../../hooks/useApp';

export const ICON_BY_DEVICE_CLASS: Record<DeviceClass, IconName> = {
  phone: 'smartphone',
  tablet: 'tablet-mac',
  laptop: 'laptop',
  computer: 'desktop-windows',
  tv: 'tv',
  console: 'sports-esports',
  speaker: 'speaker',
  watch: 'watch',
  printer: 'print',
  camera: 'videocam',
  server: 'dns',
  router: 'router',
  smartHome: 'lightbulb',
  appliance: 'kitchen',
  car: 'directions-car',
  generic: 'devices-other',
};

type IconSubject = Pick<NetDevice, 'mac' | 'iconClass'>;

/** Returns the class that the user chose for `device.mac`, or else `device.iconClass`. */
export function useDeviceClass({ mac, iconClass }: IconSubject): DeviceClass {
  const store = getDeviceIconsStore(useApp().storage, useRouterId());
  return useStore(store, icons => icons[mac]?.iconClass ?? iconClass);
}

interface DeviceIconProps {
  device: IconSubject;
  tone?: Tone;
  size?: number;
}

export function DeviceIcon({ device, tone, size }: DeviceIconProps) {
  return <IconBadge name={ICON_BY_DEVICE_CLASS[useDeviceClass(device)]} tone={tone} size={size} />;
}
