import { AboutScreen } from '../../screens/settings/AboutScreen';
import { PermissionsScreen } from '../../screens/settings/PermissionsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../routes';

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Permissions" component={PermissionsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
