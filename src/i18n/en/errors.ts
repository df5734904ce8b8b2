import { computersErrors } from './computers';
import { dialingErrors } from './dialing';
import { diversionsErrors } from './diversions';
import { familyErrors } from './family';
import { faxErrors } from './fax';
import { networkErrors } from './network';
import { phonebookErrors } from './phonebook';
import { smartHomeErrors } from './smart-home';
import { voicemailErrors } from './voicemail';

export const errors = {
  ...computersErrors,
  ...dialingErrors,
  ...diversionsErrors,
  ...familyErrors,
  ...faxErrors,
  ...networkErrors,
  ...phonebookErrors,
  ...smartHomeErrors,
  ...voicemailErrors,
  appAccessDisabled:
    'The router does not allow access for apps. On its own page, open Home Network > Network > Network Settings and turn on “Allow access for apps”.',
  callListDisabled:
    'The call list is turned off. Turn it on under Telephony > Calls on the router’s own page.',
  certificateMismatch:
    'The router’s certificate changed. Nothing is sent until you have checked it.',
  connectionLost: 'The connection to the router was interrupted.',
  differentRouter:
    'This is a different device than the router you set up. If you replaced the router, add the new one instead.',
  duplicateRouter: 'You have already added this router.',
  featureUnavailable: 'This router does not offer this function. A FRITZ!OS update may add it.',
  handshakeFailed:
    'No secure connection was possible. The router may be too old for this phone; try a FRITZ!OS update.',
  keychainUnavailable:
    'The phone’s secure storage is not available. Unlock the phone and try again.',
  localNetworkDenied:
    'Boxline may not reach devices in your network. Allow “Local Network” in the phone’s settings.',
  lockedOut: 'The router is blocking logins after too many attempts. Wait a moment.',
  loginFailed: 'Login failed. Check the user name and password.',
  notARouter: 'A device answered at this address, but it is not a FRITZ!Box.',
  outcomeUnknown:
    'The router did not confirm this. Check whether it took effect before you try again.',
  permissionDenied:
    'Your router user lacks the right for this. Grant it under System > FRITZ!Box Users on the router’s own page.',
  replyTooLarge: 'The answer is too large to open on this phone.',
  routerRefused: 'The router refused this. It reports: “{{reason}}”',
  routerRefused_invalidValue:
    'The router refused this, because it does not accept one of the values (code {{reason}}).',
  routerRefused_missingEntry:
    'The router refused this, because the entry is gone or cannot be changed (code {{reason}}). Refresh the list.',
  routerRefused_unknownCause:
    'The router refused this (code {{reason}}). Try again, or use the router’s own page.',
  routerRestarting: 'The router is restarting. Boxline reconnects by itself.',
  secondFactorBlocked:
    'The router accepts no confirmations after too many attempts. Try again in an hour.',
  secondFactorBusy: 'The router is waiting for another confirmation. Try again in two minutes.',
  secondFactorCancelled: 'It was not confirmed on the router, so nothing changed.',
  secondFactorNotStarted:
    'The confirmation on the router could not be started, so nothing changed. Try again.',
  secondFactorRequired: 'This needs a confirmation on the router. Open Boxline and try again.',
  storageFailed: 'This could not be saved on the phone. Free some storage and try again.',
  timeout: 'The router took too long to answer.',
  unexpectedReply: 'The router sent an answer that Boxline does not understand.',
  unknown: 'Something went wrong. Try again.',
  unreachable:
    'Router not reachable. Check the address, and that this phone is in the router’s WiFi.',
  unsupportedRouter:
    '{{model}} with FRITZ!OS {{firmware}} is not supported. Boxline needs a FRITZ!Box from the 3000 to 7000 series with FRITZ!OS 4.87 or later.',
  webUnreachable: 'The router’s own page does not answer. Check its port under More > Routers.',
  writeNotApplied: 'The router did not apply the change. Try it on the router’s own page.',
};
