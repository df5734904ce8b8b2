import { CallMonitorScreen } from '../../screens/call-monitor/CallMonitorScreen';
import { Stack } from '../routes';

export const callMonitorScreens = (
  <Stack.Screen name="CallMonitor" getComponent={() => CallMonitorScreen} />
);
