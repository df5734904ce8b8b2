import { FamilyDeviceScreen } from '../../screens/parental-control/FamilyDeviceScreen';
import { FamilyDevicesScreen } from '../../screens/parental-control/FamilyDevicesScreen';
import { FamilyScreen } from '../../screens/parental-control/FamilyScreen';
import { FilterListsScreen } from '../../screens/parental-control/FilterListsScreen';
import { NewProfileScreen } from '../../screens/parental-control/NewProfileScreen';
import { ProfileAssignmentScreen } from '../../screens/parental-control/ProfileAssignmentScreen';
import { ProfileScreen } from '../../screens/parental-control/ProfileScreen';
import { TicketsScreen } from '../../screens/parental-control/TicketsScreen';
import { Stack } from '../routes';

export const parentalControlScreens = (
  <>
    <Stack.Screen name="Family" component={FamilyScreen} />
    <Stack.Screen name="FamilyDevice" component={FamilyDeviceScreen} />
    <Stack.Screen name="FamilyDevices" component={FamilyDevicesScreen} />
    <Stack.Screen name="FilterLists" component={FilterListsScreen} />
    <Stack.Screen name="NewProfile" component={NewProfileScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ProfileAssignment" component={ProfileAssignmentScreen} />
    <Stack.Screen name="Tickets" component={TicketsScreen} />
  </>
);
