export const diversions = {
  title: 'Umleitungen',
  blocks: 'Abgewiesene Anrufe',
  rule: '{{calls}} gehen an {{target}}',
  parallelRule: '{{calls}} klingeln auch bei {{target}}',
  scopes: {
    all: 'Alle Anrufe',
    withheld: 'Anrufe ohne Rufnummer',
    fromNumber: 'Anrufe von {{number}}',
    toOwnNumber: 'Anrufe für {{number}}',
    toAnalogLine: 'Anrufe am analogen Anschluss',
    toPhoneSocket: 'Anrufe für Buchse FON {{number}}',
    inPhonebook: 'Anrufe aus einem bestimmten Telefonbuch',
    notInPhonebook: 'Anrufe von Nummern ohne Telefonbucheintrag',
    vip: 'Anrufe von wichtigen Personen',
    notVip: 'Anrufe von allen außer wichtigen Personen',
    unknown: 'Bestimmte Anrufe',
  },
  targets: { machine: 'Anrufbeantworter „{{name}}“', internal: 'Nebenstelle {{number}}' },
  modes: {
    immediately: 'Sofort',
    shortDelay: 'Nach kurzem Klingeln',
    longDelay: 'Nach langem Klingeln',
    delay: 'Wenn niemand abnimmt',
    busy: 'Wenn besetzt ist',
    delayOrBusy: 'Wenn besetzt ist oder niemand abnimmt',
    parallel: 'Gleichzeitig',
    directCall: 'Als Direktruf',
    doNotDisturb: 'Während der Klingelsperre',
    vip: 'Für wichtige Personen',
    noSignal: 'Kein Telefon klingelt',
    off: 'Keine Umleitung',
    unknown: 'Wie im Router eingestellt',
  },
  editHint:
    'Regeln erstellst und änderst du in der Router-Oberfläche unter Telefonie > Rufbehandlung.',
  empty: {
    title: 'Noch keine Umleitungen',
    message:
      'Lege sie in der Router-Oberfläche unter Telefonie > Rufbehandlung an und schalte sie dann hier.',
  },
};

export const diversionsErrors = {
  diversionChanged:
    'Diese Regel wurde im Router geändert, deshalb wurde nichts geschaltet. Prüfe die Liste und versuche es erneut.',
};
