import { SmartHomeScreen } from '../../screens/smart-home/SmartHomeScreen';
import { Stack } from '../routes';

export const smartHomeScreens = (
  <>
    <Stack.Screen name="SmartHome" component={SmartHomeScreen} />
  </>
);
