export const calls = {
  title: 'Anrufe',
  searchPlaceholder: 'Name oder Nummer',
  withheld: 'Unterdrückte Nummer',
  filters: {
    all: 'Alle',
    missed: 'Verpasst',
    incoming: 'Eingehend',
    outgoing: 'Ausgehend',
    blocked: 'Gesperrt',
  },
  types: {
    incoming: 'Eingehend',
    missed: 'Verpasst',
    outgoing: 'Ausgehend',
    blocked: 'Gesperrt',
    active: 'Läuft',
  },
  deviceKinds: { answeringMachine: 'Anrufbeantworter', fax: 'Fax' },
  ownNumber: {
    action: 'Nach eigener Nummer filtern',
    all: 'Alle Nummern',
    active: 'Nur {{number}}',
  },
  empty: {
    title: 'Noch keine Anrufe',
    message: 'Hier erscheinen die Anrufe deines Festnetzanschlusses.',
  },
  noMatches: { message: 'Kein Anruf passt zu Suche oder Filter.', action: 'Alle Anrufe zeigen' },
  hidden: 'Anruf von diesem Telefon entfernt. Im Router bleibt er.',
  clear: {
    action: 'Anrufliste leeren',
    title: 'Anrufliste leeren?',
    message:
      'Alle Anrufe werden im Router und auf diesem Telefon gelöscht. Das lässt sich nicht rückgängig machen.',
    done: 'Anrufliste geleert',
  },
};
