import { CallerHistoryScreen } from '../../screens/calls/CallerHistoryScreen';
import { CallerScreen } from '../../screens/calls/CallerScreen';
import { CallStatisticsScreen } from '../../screens/calls/CallStatisticsScreen';
import { BlockListScreen } from '../../screens/phonebook/BlockListScreen';
import { BlockNumberScreen } from '../../screens/phonebook/BlockNumberScreen';
import { ContactEditScreen } from '../../screens/phonebook/ContactEditScreen';
import { ContactScreen } from '../../screens/phonebook/ContactScreen';
import { PhonebookScreen } from '../../screens/phonebook/PhonebookScreen';
import { Stack } from '../routes';

export const phonebookScreens = (
  <>
    <Stack.Screen name="Phonebook" getComponent={() => PhonebookScreen} />
    <Stack.Screen name="Contact" getComponent={() => ContactScreen} />
    <Stack.Screen name="ContactEdit" getComponent={() => ContactEditScreen} />
    <Stack.Screen name="BlockList" getComponent={() => BlockListScreen} />
    <Stack.Screen name="BlockNumber" getComponent={() => BlockNumberScreen} />
    <Stack.Screen name="Caller" getComponent={() => CallerScreen} />
    <Stack.Screen name="CallerHistory" getComponent={() => CallerHistoryScreen} />
    <Stack.Screen name="CallStatistics" getComponent={() => CallStatisticsScreen} />
  </>
);
