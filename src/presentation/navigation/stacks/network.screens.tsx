import { DeviceIconsScreen } from '../../screens/network/DeviceIconsScreen';
import { GuestAccessEditScreen } from '../../screens/network/GuestAccessEditScreen';
import { GuestAccessScreen } from '../../screens/network/GuestAccessScreen';
import { NetworkDeviceScreen } from '../../screens/network/NetworkDeviceScreen';
import { NetworkDevicesScreen } from '../../screens/network/NetworkDevicesScreen';
import { NetworkScreen } from '../../screens/network/NetworkScreen';
import { WpsScreen } from '../../screens/network/WpsScreen';
import { Stack } from '../routes';

export const networkScreens = (
  <>
    <Stack.Screen name="Network" getComponent={() => NetworkScreen} />
    <Stack.Screen name="GuestAccess" getComponent={() => GuestAccessScreen} />
    <Stack.Screen name="GuestAccessEdit" getComponent={() => GuestAccessEditScreen} />
    <Stack.Screen name="Wps" getComponent={() => WpsScreen} />
    <Stack.Screen name="NetworkDevices" getComponent={() => NetworkDevicesScreen} />
    <Stack.Screen name="NetworkDevice" getComponent={() => NetworkDeviceScreen} />
    <Stack.Screen name="DeviceIcons" getComponent={() => DeviceIconsScreen} />
  </>
);
