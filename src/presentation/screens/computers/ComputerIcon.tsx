import type { PowerState } from '../../../domain/computers/power-state';
import { IconBadge } from '../../components/IconBadge';
import type { Tone } from '../../constants/theme';
import { ICON_BY_DEVICE_CLASS, useDeviceClass } from '../network/DeviceIcon';
import type { PowerControl } from './usePowerState';

export const TONE_BY_POWER_STATE: Record<PowerState, Tone> = {
  online: 'success',
  waking: 'primary',
  wakeTimedOut: 'warning',
  offline: 'neutral',
  unknown: 'neutral',
};

interface ComputerIconProps {
  mac: string;
  power: PowerControl;
  size: number;
  isSquare?: boolean;
}

/** The device's icon from the Network tab, in the colour of its power state. */
export function ComputerIcon({ mac, power, ...badgeProps }: ComputerIconProps) {
  const deviceClass = useDeviceClass({ mac, iconClass: power.device?.iconClass ?? 'generic' });
  return (
    <IconBadge
      {...badgeProps}
      name={ICON_BY_DEVICE_CLASS[deviceClass === 'generic' ? 'computer' : deviceClass]}
      tone={TONE_BY_POWER_STATE[power.state]}
    />
  );
}
