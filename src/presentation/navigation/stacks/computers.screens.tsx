import { CommandEditScreen } from '../../screens/computers/CommandEditScreen';
import { CommandScreen } from '../../screens/computers/CommandScreen';
import { ComputerAddScreen } from '../../screens/computers/ComputerAddScreen';
import { ComputerEditScreen } from '../../screens/computers/ComputerEditScreen';
import { ComputerPickerScreen } from '../../screens/computers/ComputerPickerScreen';
import { ComputerScreen } from '../../screens/computers/ComputerScreen';
import { PairingScreen } from '../../screens/computers/PairingScreen';
import { ScreenshotScreen } from '../../screens/computers/ScreenshotScreen';
import { Stack } from '../routes';

export const computersScreens = (
  <>
    <Stack.Screen name="ComputerPicker" component={ComputerPickerScreen} />
    <Stack.Screen name="ComputerAdd" component={ComputerAddScreen} />
    <Stack.Screen name="Computer" component={ComputerScreen} />
    <Stack.Screen name="ComputerEdit" component={ComputerEditScreen} />
    <Stack.Screen name="ComputerPairing" component={PairingScreen} />
    <Stack.Screen name="ComputerScreenshot" component={ScreenshotScreen} />
    <Stack.Screen name="ComputerCommand" component={CommandScreen} />
    <Stack.Screen name="ComputerCommandEdit" component={CommandEditScreen} />
  </>
);
