import { NetworkScreen } from '../../screens/network/NetworkScreen';
import { Stack } from '../routes';

export const networkScreens = (
  <>
    <Stack.Screen name="Network" component={NetworkScreen} />
  </>
);
