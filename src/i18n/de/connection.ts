export const connection = {
  offline: { title: 'Router nicht erreichbar', message: 'Stand: {{time}}', action: 'Erneut' },
  restarting: { title: 'Router startet neu', message: 'Neue Verbindung in {{countdown}}' },
  lockedOut: {
    title: 'Zu viele Anmeldeversuche',
    message: 'Anmeldung wieder möglich in {{countdown}}',
  },
  passwordRejected: {
    title: 'Kennwort abgelehnt',
    message: 'Melde dich erneut an',
    action: 'Anmelden',
  },
  certificateChanged: {
    title: 'Unbekanntes Zertifikat',
    message: 'Bis zur Prüfung wird nichts gesendet',
    action: 'Prüfen',
  },
  certificate: {
    changedTitle: 'Der Router hat ein anderes Zertifikat',
    changedMessage:
      'Es wurde nichts gesendet. Grund kann ein Update sein – oder ein Gerät, das sich als dein Router ausgibt. Vergleiche es mit der Router-Oberfläche.',
    renewedMessage:
      'Es wurde nichts gesendet. Das neue Zertifikat hat denselben Schlüssel wie das bisherige; dein Router hat es sehr wahrscheinlich nur erneuert.',
    newTitle: 'Weiteres Zertifikat prüfen',
    newMessage:
      'Es wurde nichts gesendet. Unter {{host}} zeigt der Router ein Zertifikat, dem du noch nicht vertraust. Vergleiche es mit der Router-Oberfläche.',
    approved: 'Bisher vertraut',
    presented: 'Neu (SHA-256)',
    allowRenewal: 'Erneuerungen mit diesem Schlüssel vertrauen',
    reject: 'Getrennt bleiben',
    approve: 'Neuem Zertifikat vertrauen',
  },
  secondFactor: {
    title: 'Am Router bestätigen',
    message:
      'Der Router schützt diese Änderung. Bestätige sie innerhalb von zwei Minuten auf einem dieser Wege.',
    button: 'Drücke eine Taste am Router',
    dial: 'Wähle {{code}} an einem Telefon zu Hause',
    totp: 'Code aus deiner Authenticator-App',
    submitTotp: 'Code bestätigen',
    wrongTotp: 'Der Router hat diesen Code nicht angenommen.',
    waiting: 'Warte auf den Router\u00A0…',
  },
};
