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
    <Stack.Screen name="Phonebook" component={PhonebookScreen} />
    <Stack.Screen name="Contact" component={ContactScreen} />
    <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
    <Stack.Screen name="BlockList" component={BlockListScreen} />
    <Stack.Screen name="BlockNumber" component={BlockNumberScreen} />
    <Stack.Screen name="Caller" component={CallerScreen} />
    <Stack.Screen name="CallerHistory" component={CallerHistoryScreen} />
    <Stack.Screen name="CallStatistics" component={CallStatisticsScreen} />
  </>
);
