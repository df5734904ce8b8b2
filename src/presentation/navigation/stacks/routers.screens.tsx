import { RouterEditScreen } from '../../screens/routers/RouterEditScreen';
import { RouterLoginScreen } from '../../screens/routers/RouterLoginScreen';
import { RoutersScreen } from '../../screens/routers/RoutersScreen';
import { Stack } from '../routes';
import { SetupStack } from './SetupStack';

export const routerScreens = (
  <>
    <Stack.Screen name="Routers" getComponent={() => RoutersScreen} />
    <Stack.Screen name="RouterEdit" getComponent={() => RouterEditScreen} />
    <Stack.Screen name="RouterLogin" getComponent={() => RouterLoginScreen} />
    <Stack.Screen name="Setup" getComponent={() => SetupStack} />
  </>
);
