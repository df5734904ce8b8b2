import { CallthroughScreen } from '../../screens/dialing/CallthroughScreen';
import { CallthroughTestScreen } from '../../screens/dialing/CallthroughTestScreen';
import { DialHelperScreen } from '../../screens/dialing/DialHelperScreen';
import { DialNumberScreen } from '../../screens/dialing/DialNumberScreen';
import { Stack } from '../routes';

export const dialingScreens = (
  <>
    <Stack.Screen name="Callthrough" component={CallthroughScreen} />
    <Stack.Screen name="CallthroughTest" component={CallthroughTestScreen} />
    <Stack.Screen name="DialHelper" component={DialHelperScreen} />
    <Stack.Screen name="DialNumber" component={DialNumberScreen} />
  </>
);
