import { useRouterId } from '../../hooks/useApp';
import { CallsScreen } from '../../screens/calls/CallsScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { Stack, type StackParamList } from '../routes';
import { callMonitorScreens } from './call-monitor.screens';
import { computersScreens } from './computers.screens';
import { dialingScreens } from './dialing.screens';
import { diversionsScreens } from './diversions.screens';
import { faxScreens } from './fax.screens';
import { networkScreens } from './network.screens';
import { parentalControlScreens } from './parental-control.screens';
import { phonebookScreens } from './phonebook.screens';
import { routerScreens } from './routers.screens';
import { settingsScreens } from './settings.screens';
import { smartHomeScreens } from './smart-home.screens';
import { voicemailScreens } from './voicemail.screens';
import { widgetsScreens } from './widgets.screens';

/** With Metro's inline requires, `getComponent` loads a screen's modules when it first opens. */
export function TabStack({ firstScreen }: { firstScreen: keyof StackParamList }) {
  return (
    <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false }}>
      {/* A new key closes every screen of the previous router. */}
      <Stack.Group navigationKey={useRouterId()}>
        <Stack.Screen name="Calls" getComponent={() => CallsScreen} />
        <Stack.Screen name="More" getComponent={() => MoreScreen} />
        {callMonitorScreens}
        {computersScreens}
        {dialingScreens}
        {diversionsScreens}
        {faxScreens}
        {networkScreens}
        {parentalControlScreens}
        {phonebookScreens}
        {routerScreens}
        {settingsScreens}
        {smartHomeScreens}
        {voicemailScreens}
        {widgetsScreens}
      </Stack.Group>
    </Stack.Navigator>
  );
}
