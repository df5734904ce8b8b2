import type { Settings } from '../settings';
import type { CallEventKind } from './delivery-log';

export function isEventEnabled(eventKind: CallEventKind, settings: Settings): boolean {
  return {
    missedCall: settings.notifyCalls,
    answeredCall: settings.notifyCalls && settings.notifyAnsweredCalls,
    voicemail: settings.notifyVoicemail,
    fax: settings.notifyFax,
  }[eventKind];
}
