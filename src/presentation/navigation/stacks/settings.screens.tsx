import { AboutScreen } from '../../screens/settings/AboutScreen';
import { PermissionsScreen } from '../../screens/settings/PermissionsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../routes';

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="Permissions" getComponent={() => PermissionsScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
  </>
);
