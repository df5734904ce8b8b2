import { useRouterId } from '../../hooks/useApp';
import { CallsScreen } from '../../screens/calls/CallsScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { Stack, type StackParamList } from '../routes';
import { routerScreens } from './routers.screens';

export function TabStack({ firstScreen }: { firstScreen: keyof StackParamList }) {
  return (
    <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false }}>
      {/* A new key closes every screen of the previous router. */}
      <Stack.Group navigationKey={useRouterId()}>
        <Stack.Screen name="Calls" component={CallsScreen} />
        <Stack.Screen name="More" component={MoreScreen} />
        {routerScreens}
      </Stack.Group>
    </Stack.Navigator>
  );
}
