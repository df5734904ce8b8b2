export const phonebook = {
  title: 'Telefonbuch',
  add: 'Kontakt hinzufügen',
  filter: {
    title: 'Telefonbuch auswählen',
    all: 'Alle Telefonbücher',
    reset: 'Alle anzeigen',
    readOnly: 'Nur lesbar',
    contactCount_one: '{{count}} Kontakt',
    contactCount_other: '{{count}} Kontakte',
  },
  vip: 'Wichtige Person',
  numberTypes: { home: 'Privat', mobile: 'Mobil', work: 'Arbeit', fax: 'Fax' },
  moreNumbers: '{{type}} und {{count}} weitere',
  empty: {
    title: 'Noch keine Kontakte',
    message: 'Kontakte, die du hier anlegst, erscheinen auch auf deinen Telefonen zu Hause.',
  },
  noMatches: 'Kein Kontakt passt zu deiner Suche.',
  picker: { title: 'Kontakt auswählen', more: '{{count}} weitere. Nutze die Suche.' },
  contact: {
    title: 'Kontakt',
    numbers: 'Rufnummern',
    call: '{{number}} anrufen',
    showCalls: 'Anrufe mit {{number}}',
    missing: 'Kontakt nicht gefunden',
    oldFirmware: 'Mit dieser FRITZ!OS-Version änderst du Kontakte nur in der Router-Oberfläche.',
  },
  form: {
    addTitle: 'Neuer Kontakt',
    editTitle: 'Kontakt bearbeiten',
    number: 'Nummer {{position}}',
    addNumber: 'Nummer hinzufügen',
    removeNumber: 'Nummer {{position}} entfernen',
    numberLimit: 'Ein Kontakt hat höchstens {{count}} Nummern.',
    invalidNumber: 'Gib eine Rufnummer ein, etwa 030 1234567.',
    vipHint: 'Kann die Klingelsperre umgehen',
    saved: 'Kontakt gespeichert',
  },
  deletion: {
    action: 'Kontakt löschen',
    message: 'Der Kontakt wird aus dem Router und von deinen Telefonen zu Hause entfernt.',
    done: 'Kontakt gelöscht',
  },
};

export const phonebookErrors = {
  alreadyBlocked: 'Das ist schon durch den Eintrag {{number}} gesperrt.',
  contactMissing: 'Dieser Kontakt steht nicht mehr im Telefonbuch des Routers.',
  phonebookChanged:
    'Die Telefonbücher des Routers haben sich geändert, daher wurde nichts gespeichert. Öffne das Telefonbuch erneut.',
  phonebookReadOnly: 'Das ist ein Online-Telefonbuch. Ändere seine Kontakte beim Anbieter.',
};
