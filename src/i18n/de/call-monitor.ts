export const callMonitor = {
  title: 'Live-Anrufe',
  activity: 'Verlauf',
  connected: 'Live',
  disconnected: 'Pausiert',
  connecting: 'Verbinde mit deinem Router\u00A0…',
  idle: { title: 'Warte auf Anrufe', message: 'Anrufe erscheinen hier, sobald sie beginnen.' },
  emptyFeed: {
    title: 'Noch nichts passiert',
    message: 'Jedes Klingeln, Abnehmen und Auflegen steht hier.',
  },
  kinds: {
    ringing: 'Klingelt',
    dialing: 'Wählt',
    connected: 'Angenommen',
    missed: 'Verpasst',
    unanswered: 'Keine Antwort',
    ended: 'Beendet nach {{duration}}',
  },
  talking: 'Im Gespräch',
  seconds: '{{seconds}} Sek.',
  earlierCall: 'Ein Anruf, der schon lief',
  unreachable: {
    title: 'Nur zu Hause oder per VPN',
    message:
      'Live-Anrufe brauchen dein Heimnetz. Sobald du zurück bist, geht es von selbst weiter.',
  },
  setup: {
    title: 'Live-Anrufe einschalten',
    message: 'Dein Router meldet seine Anrufe noch nicht. Das musst du nur einmal tun.',
    pickUp: 'Nimm ein Telefon, das mit deinem Router verbunden ist.',
    dial: 'Wähle #96*5* und drücke die Anruftaste.',
    hangUp: 'Warte auf den Ton und lege auf.',
    privacy:
      'Danach kann jedes Gerät in deinem Heimnetz sehen, wer anruft. Zum Ausschalten wählst du #96*4*.',
    check: 'Erneut prüfen',
    stillOff: 'Live-Anrufe sind am Router noch aus.',
  },
  needsOpenApp:
    'Auf dem iPhone muss Boxline für Live-Anrufe geöffnet sein. Verpasste Anrufe kommen trotzdem als Mitteilung.',
  serviceFailed: 'Dein Handy hat das nicht zugelassen. Schalte es aus und wieder ein.',
  banner: {
    ringing: 'Es klingelt zu Hause',
    mute: 'Anrufer nicht mehr ansagen',
    dismiss: 'Ausblenden',
  },
  speech: {
    name: 'Anruf von {{name}}',
    city: 'Anruf aus {{city}}',
    unknown: 'Anruf von einer unbekannten Nummer',
    withheld: 'Anruf mit unterdrückter Nummer',
  },
};
