import type { ParseKeys } from 'i18next';
import type { IconName } from '../components/Icon';
import type { StackParamList, TabParamList } from './routes';

interface TabDefinition {
  name: keyof TabParamList;
  firstScreen: keyof StackParamList;
  icon: IconName;
  labelKey: ParseKeys;
}

export const TABS: TabDefinition[] = [
  { name: 'CallsTab', firstScreen: 'Calls', icon: 'call', labelKey: 'calls.title' },
  { name: 'MoreTab', firstScreen: 'More', icon: 'more-horiz', labelKey: 'common.more' },
];
