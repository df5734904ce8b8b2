import { blockList } from './block-list';
import { callMonitor } from './call-monitor';
import { caller } from './caller';
import { calls } from './calls';
import { common, validation } from './common';
import { computers } from './computers';
import { connection } from './connection';
import { dialing } from './dialing';
import { diversions } from './diversions';
import { errors } from './errors';
import { family } from './family';
import { fax } from './fax';
import { network } from './network';
import { notifications } from './notifications';
import { phonebook } from './phonebook';
import { routers } from './routers';
import { settings } from './settings';
import { permissions, setup } from './setup';
import { smartHome } from './smart-home';
import { voicemail } from './voicemail';
import { widgets } from './widgets';

export const en = {
  blockList,
  callMonitor,
  caller,
  calls,
  common,
  computers,
  connection,
  dialing,
  diversions,
  errors,
  family,
  fax,
  network,
  notifications,
  permissions,
  phonebook,
  routers,
  settings,
  setup,
  smartHome,
  validation,
  voicemail,
  widgets,
};
