import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CallMonitorParams } from './params/call-monitor.params';
import type { ComputersParams } from './params/computers.params';
import type { DialingParams } from './params/dialing.params';
import type { DiversionsParams } from './params/diversions.params';
import type { FaxParams } from './params/fax.params';
import type { NetworkParams } from './params/network.params';
import type { ParentalControlParams } from './params/parental-control.params';
import type { PhonebookParams } from './params/phonebook.params';
import type { SettingsParams } from './params/settings.params';
import type { SmartHomeParams } from './params/smart-home.params';
import type { VoicemailParams } from './params/voicemail.params';
import type { WidgetsParams } from './params/widgets.params';

/** Every tab's stack has all of these, so any screen can open any other and Back returns to it. */
export type StackParamList = {
  Calls: { filter?: 'missed' } | undefined;
  More: undefined;
  Routers: undefined;
  RouterEdit: { routerId: string };
  RouterLogin: { routerId: string };
  Setup: undefined;
} & CallMonitorParams &
  ComputersParams &
  DialingParams &
  DiversionsParams &
  FaxParams &
  NetworkParams &
  ParentalControlParams &
  PhonebookParams &
  SettingsParams &
  SmartHomeParams &
  VoicemailParams &
  WidgetsParams;

export type TabParamList = Record<
  'CallsTab' | 'NetworkTab' | 'SmartHomeTab' | 'FamilyTab' | 'MoreTab',
  NavigatorScreenParams<StackParamList> | undefined
>;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
