import { DiversionsScreen } from '../../screens/diversions/DiversionsScreen';
import { Stack } from '../routes';

export const diversionsScreens = (
  <Stack.Screen name="Diversions" getComponent={() => DiversionsScreen} />
);
