import { SmartDeviceScreen } from '../../screens/smart-home/SmartDeviceScreen';
import { SmartHomeScreen } from '../../screens/smart-home/SmartHomeScreen';
import { Stack } from '../routes';

export const smartHomeScreens = (
  <>
    <Stack.Screen name="SmartHome" getComponent={() => SmartHomeScreen} />
    {/* With an id, a group's member opens above the group instead of replacing it. */}
    <Stack.Screen
      name="SmartDevice"
      getComponent={() => SmartDeviceScreen}
      getId={({ params }) => params.ain}
    />
  </>
);
