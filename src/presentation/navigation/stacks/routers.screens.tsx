import { RouterEditScreen } from '../../screens/routers/RouterEditScreen';
import { RouterLoginScreen } from '../../screens/routers/RouterLoginScreen';
import { RoutersScreen } from '../../screens/routers/RoutersScreen';
import { Stack } from '../routes';
import { SetupStack } from './SetupStack';

export const routerScreens = (
  <>
    <Stack.Screen name="Routers" component={RoutersScreen} />
    <Stack.Screen name="RouterEdit" component={RouterEditScreen} />
    <Stack.Screen name="RouterLogin" component={RouterLoginScreen} />
    <Stack.Screen name="Setup" component={SetupStack} />
  </>
);
