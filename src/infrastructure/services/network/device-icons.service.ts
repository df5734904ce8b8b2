import { getDeviceIconsStore } from '../../../data/store/device-icons.store';
import type { DeviceClass } from '../../../domain/network/device-class';
import type { AppContext } from '../../app-context';

interface IconChoice {
  mac: string;
  name: string;
  /** Undefined restores the default. */
  iconClass: DeviceClass | undefined;
}

export function setDeviceIcon(
  app: AppContext,
  routerId: string,
  { mac, name, iconClass }: IconChoice,
): Promise<void> {
  return getDeviceIconsStore(app.storage, routerId).update(
    ({ [mac]: _previousChoice, ...otherIcons }) =>
      iconClass ? { ...otherIcons, [mac]: { iconClass, name } } : otherIcons,
  );
}

export function resetDeviceIcons(app: AppContext, routerId: string): Promise<void> {
  return getDeviceIconsStore(app.storage, routerId).update(() => ({}));
}
