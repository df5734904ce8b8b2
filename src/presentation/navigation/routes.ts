import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Every tab's stack has all of these, so any screen can open any other and Back returns to it. */
export type StackParamList = {
  Calls: undefined;
  More: undefined;
  Routers: undefined;
  RouterEdit: { routerId: string };
  RouterLogin: { routerId: string };
  Setup: undefined;
};

export type TabParamList = Record<
  'CallsTab' | 'MoreTab',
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
