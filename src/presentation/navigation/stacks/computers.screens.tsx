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
    <Stack.Screen name="ComputerPicker" getComponent={() => ComputerPickerScreen} />
    <Stack.Screen name="ComputerAdd" getComponent={() => ComputerAddScreen} />
    <Stack.Screen name="Computer" getComponent={() => ComputerScreen} />
    <Stack.Screen name="ComputerEdit" getComponent={() => ComputerEditScreen} />
    <Stack.Screen name="ComputerPairing" getComponent={() => PairingScreen} />
    <Stack.Screen name="ComputerScreenshot" getComponent={() => ScreenshotScreen} />
    <Stack.Screen name="ComputerCommand" getComponent={() => CommandScreen} />
    <Stack.Screen name="ComputerCommandEdit" getComponent={() => CommandEditScreen} />
  </>
);
