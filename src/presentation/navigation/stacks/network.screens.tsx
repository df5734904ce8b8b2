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
    <Stack.Screen name="Network" component={NetworkScreen} />
    <Stack.Screen name="GuestAccess" component={GuestAccessScreen} />
    <Stack.Screen name="GuestAccessEdit" component={GuestAccessEditScreen} />
    <Stack.Screen name="Wps" component={WpsScreen} />
    <Stack.Screen name="NetworkDevices" component={NetworkDevicesScreen} />
    <Stack.Screen name="NetworkDevice" component={NetworkDeviceScreen} />
    <Stack.Screen name="DeviceIcons" component={DeviceIconsScreen} />
  </>
);
