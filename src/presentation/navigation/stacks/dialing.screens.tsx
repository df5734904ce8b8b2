import { CallthroughScreen } from '../../screens/dialing/CallthroughScreen';
import { CallthroughTestScreen } from '../../screens/dialing/CallthroughTestScreen';
import { DialHelperScreen } from '../../screens/dialing/DialHelperScreen';
import { DialNumberScreen } from '../../screens/dialing/DialNumberScreen';
import { Stack } from '../routes';

export const dialingScreens = (
  <>
    <Stack.Screen name="Callthrough" getComponent={() => CallthroughScreen} />
    <Stack.Screen name="CallthroughTest" getComponent={() => CallthroughTestScreen} />
    <Stack.Screen name="DialHelper" getComponent={() => DialHelperScreen} />
    <Stack.Screen name="DialNumber" getComponent={() => DialNumberScreen} />
  </>
);
