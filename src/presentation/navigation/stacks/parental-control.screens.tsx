import { FamilyScreen } from '../../screens/parental-control/FamilyScreen';
import { Stack } from '../routes';

export const parentalControlScreens = (
  <>
    <Stack.Screen name="Family" component={FamilyScreen} />
  </>
);
