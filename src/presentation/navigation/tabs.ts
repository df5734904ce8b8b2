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
  { name: 'NetworkTab', firstScreen: 'Network', icon: 'wifi', labelKey: 'network.title' },
  {
    name: 'SmartHomeTab',
    firstScreen: 'SmartHome',
    icon: 'lightbulb',
    labelKey: 'smartHome.title',
  },
  { name: 'FamilyTab', firstScreen: 'Family', icon: 'family-restroom', labelKey: 'family.title' },
  { name: 'MoreTab', firstScreen: 'More', icon: 'more-horiz', labelKey: 'common.more' },
];
