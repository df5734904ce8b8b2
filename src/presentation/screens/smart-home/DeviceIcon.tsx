import type { SmartDevice, SmartDeviceKind } from '../../../domain/smart-home/smart-device';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import type { Tone } from '../../constants/theme';

const APPEARANCES: Record<SmartDeviceKind, { icon: IconName; activeTone: Tone }> = {
  thermostat: { icon: 'device-thermostat', activeTone: 'warning' },
  socket: { icon: 'power', activeTone: 'success' },
  lamp: { icon: 'lightbulb', activeTone: 'warning' },
  blind: { icon: 'blinds', activeTone: 'primary' },
  meter: { icon: 'electric-meter', activeTone: 'success' },
  sensor: { icon: 'sensors', activeTone: 'primary' },
  other: { icon: 'device-hub', activeTone: 'primary' },
};

const DETECTOR_ICONS: Record<NonNullable<SmartDevice['detection']>, IconName> = {
  open: 'meeting-room',
  closed: 'sensor-door',
  motion: 'directions-run',
  noMotion: 'directions-walk',
  alarm: 'warning',
  noAlarm: 'shield',
};

type DeviceState = Pick<SmartDevice, 'kind' | 'present' | 'on' | 'valveMode' | 'detection'>;

function getTone(device: DeviceState): Tone {
  if (!device.present || device.on === false || device.valveMode === 'off') {
    return 'neutral';
  }
  return device.detection === 'alarm' ? 'error' : APPEARANCES[device.kind].activeTone;
}

export function getDeviceBadge(device: DeviceState): { name: IconName; tone: Tone } {
  const name = device.detection ? DETECTOR_ICONS[device.detection] : APPEARANCES[device.kind].icon;
  return { name, tone: getTone(device) };
}

export function DeviceIcon({ device, size }: { device: SmartDevice; size?: number }) {
  return <IconBadge {...getDeviceBadge(device)} size={size} />;
}
