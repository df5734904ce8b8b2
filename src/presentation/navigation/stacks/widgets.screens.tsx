import { WidgetsHelpScreen } from '../../screens/widgets/WidgetsHelpScreen';
import { Stack } from '../routes';

export const widgetsScreens = (
  <Stack.Screen name="WidgetsHelp" getComponent={() => WidgetsHelpScreen} />
);
