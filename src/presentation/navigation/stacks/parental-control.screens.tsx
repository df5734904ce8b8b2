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
    <Stack.Screen name="Family" getComponent={() => FamilyScreen} />
    <Stack.Screen name="FamilyDevice" getComponent={() => FamilyDeviceScreen} />
    <Stack.Screen name="FamilyDevices" getComponent={() => FamilyDevicesScreen} />
    <Stack.Screen name="FilterLists" getComponent={() => FilterListsScreen} />
    <Stack.Screen name="NewProfile" getComponent={() => NewProfileScreen} />
    <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
    <Stack.Screen name="ProfileAssignment" getComponent={() => ProfileAssignmentScreen} />
    <Stack.Screen name="Tickets" getComponent={() => TicketsScreen} />
  </>
);
