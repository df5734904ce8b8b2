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
    'Der Router erlaubt keinen Zugriff für Apps. Öffne in seiner Oberfläche Heimnetz > Netzwerk > Netzwerkeinstellungen und schalte „Zugriff für Apps erlauben“ ein.',
  callListDisabled:
    'Die Anrufliste ist ausgeschaltet. Schalte sie in der Router-Oberfläche unter Telefonie > Anrufe ein.',
  certificateMismatch:
    'Das Zertifikat des Routers hat sich geändert. Bis du es geprüft hast, wird nichts gesendet.',
  connectionLost: 'Die Verbindung zum Router wurde unterbrochen.',
  differentRouter:
    'Das ist ein anderes Gerät als der eingerichtete Router. Wenn du ihn ersetzt hast, füge den neuen hinzu.',
  duplicateRouter: 'Diesen Router hast du schon hinzugefügt.',
  featureUnavailable:
    'Dieser Router bietet die Funktion nicht an. Ein FRITZ!OS-Update kann sie ergänzen.',
  handshakeFailed:
    'Eine sichere Verbindung war nicht möglich. Der Router ist vielleicht zu alt für dieses Handy; versuche ein FRITZ!OS-Update.',
  keychainUnavailable:
    'Der sichere Speicher des Handys ist nicht verfügbar. Entsperre es und versuche es erneut.',
  localNetworkDenied:
    'Boxline darf keine Geräte in deinem Netzwerk erreichen. Erlaube „Lokales Netzwerk“ in den Einstellungen des Handys.',
  lockedOut: 'Der Router sperrt die Anmeldung nach zu vielen Versuchen. Warte einen Moment.',
  loginFailed: 'Anmeldung fehlgeschlagen. Prüfe Benutzername und Kennwort.',
  notARouter: 'Unter dieser Adresse antwortet ein Gerät, aber keine FRITZ!Box.',
  outcomeUnknown:
    'Der Router hat das nicht bestätigt. Prüfe, ob es übernommen wurde, bevor du es wiederholst.',
  permissionDenied:
    'Deinem Router-Benutzer fehlt dafür die Berechtigung. Erteile sie in der Router-Oberfläche unter System > FRITZ!Box-Benutzer.',
  replyTooLarge: 'Die Antwort ist zu groß für dieses Handy.',
  routerRefused: 'Der Router hat das abgelehnt. Er meldet: „{{reason}}“',
  routerRefused_invalidValue:
    'Der Router hat das abgelehnt, weil er einen der Werte nicht annimmt (Code {{reason}}).',
  routerRefused_missingEntry:
    'Der Router hat das abgelehnt, weil der Eintrag fehlt oder sich nicht ändern lässt (Code {{reason}}). Aktualisiere die Liste.',
  routerRefused_unknownCause:
    'Der Router hat das abgelehnt (Code {{reason}}). Versuche es erneut oder in der Router-Oberfläche.',
  routerRestarting: 'Der Router startet neu. Boxline verbindet sich von selbst wieder.',
  secondFactorBlocked:
    'Nach zu vielen Versuchen nimmt der Router keine Bestätigung an. Versuche es in einer Stunde erneut.',
  secondFactorBusy:
    'Der Router wartet auf eine andere Bestätigung. Versuche es in zwei Minuten erneut.',
  secondFactorCancelled: 'Ohne Bestätigung am Router wurde nichts geändert.',
  secondFactorNotStarted:
    'Die Bestätigung am Router ließ sich nicht starten, daher wurde nichts geändert. Versuche es erneut.',
  secondFactorRequired:
    'Das muss am Router bestätigt werden. Öffne Boxline und versuche es erneut.',
  storageFailed:
    'Das ließ sich auf dem Handy nicht speichern. Gib Speicher frei und versuche es erneut.',
  timeout: 'Der Router hat zu lange nicht geantwortet.',
  unexpectedReply: 'Boxline versteht die Antwort des Routers nicht.',
  unknown: 'Etwas ist schiefgegangen. Versuche es erneut.',
  unreachable:
    'Router nicht erreichbar. Prüfe die Adresse und ob dieses Handy im WLAN des Routers ist.',
  unsupportedRouter:
    '{{model}} mit FRITZ!OS {{firmware}} wird nicht unterstützt. Boxline braucht eine FRITZ!Box der Serien 3000 bis 7000 ab FRITZ!OS 4.87.',
  webUnreachable: 'Die Router-Oberfläche antwortet nicht. Prüfe ihren Port unter Mehr > Router.',
  writeNotApplied:
    'Der Router hat die Änderung nicht übernommen. Versuche es in seiner Oberfläche.',
};
