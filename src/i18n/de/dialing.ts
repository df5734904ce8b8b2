export const dialing = {
  options: {
    title: '{{callee}} anrufen',
    direct: 'Mit diesem Handy',
    showsMobile: 'Zeigt deine Handynummer',
    emergency: 'Wähle Notrufnummern mit diesem Handy',
    routerDials: 'Der Router wählt, du nimmst ab',
  },
  number: {
    title: 'Nummer wählen',
    subtitle: 'Per Handy oder Festnetz',
    label: 'Rufnummer',
    call: 'Anrufen',
    lastDialed: 'Zuletzt im Festnetz gewählt',
  },
  callthrough: {
    title: 'Callthrough',
    status: {
      notSetUp: 'Nicht eingerichtet',
      showsLandline: 'Zeigt deine Festnetznummer',
      showsUnknown: 'Zeigt „Unbekannt“',
    },
    introduction:
      'Telefoniere von überall über dein Festnetz. Dieses Handy ruft deinen Router an, der dich weiterverbindet. Es gelten deine üblichen Gesprächskosten.',
    accessNumber: 'Einwahlnummer',
    accessNumberHint: 'Die Festnetznummer, auf der der Router Callthrough annimmt.',
    pin: 'Callthrough-PIN',
    pinHint:
      'Die vier Ziffern aus dem Router. Deine Telefon-App zeigt sie eventuell im Anrufverlauf.',
    storedPinHint: 'Lass das Feld leer, um die gespeicherte PIN zu behalten.',
    shownNumber: 'Angerufene sehen',
    landline: 'Deine Festnetznummer',
    unknown: 'Unbekannt',
    needsTest: 'Gilt nach einem Testanruf',
    continueToTest: 'Speichern und testen',
    saved: 'Callthrough gespeichert',
    routerSteps: {
      title: 'Im Router einschalten',
      open: 'Öffne in der Router-Oberfläche Telefonie > Rufbehandlung > Callthrough und schalte es ein.',
      numbers:
        'Wähle die ankommende Rufnummer, also deine Einwahlnummer, und eine andere als ausgehende Rufnummer.',
      pin: 'Lege eine schwer zu erratende PIN fest und erlaube nur Anrufe von deiner Handynummer.',
    },
    remove: {
      action: 'Callthrough entfernen',
      title: 'Callthrough entfernen?',
      message:
        'Einwahlnummer und PIN werden von diesem Handy gelöscht. Im Router bleibt Callthrough eingeschaltet.',
      done: 'Callthrough entfernt',
    },
  },
  test: {
    title: 'Testanruf',
    introduction:
      'Nicht jeder Router unterdrückt bei Callthrough deine Nummer. Bis ein Testanruf es bestätigt, sehen Angerufene deine Festnetznummer.',
    number: 'Nummer für den Test',
    numberHint: 'Ein anderes Telefon, dessen Display du sehen kannst.',
    start: 'Testanruf starten',
    repeat: 'Testanruf wiederholen',
    question: 'Was hat das andere Telefon gezeigt?',
    results: {
      withheld: '„Unbekannt“ oder keine Nummer',
      shown: 'Meine Festnetznummer',
      noRing: 'Es hat nicht geklingelt',
    },
    advice: {
      shown:
        'Dein Router unterdrückt die Nummer so nicht, sie bleibt also sichtbar. Dein Telefonanbieter kann die ausgehende Rufnummer unterdrücken.',
      noRing:
        'Prüfe Einwahlnummer, PIN und die Einstellungen im Router. Klappt Callthrough mit sichtbarer Festnetznummer, kann dein Router sie so nicht unterdrücken.',
    },
    editSettings: 'Einstellungen ändern',
    confirmed: 'Callthrough unterdrückt jetzt deine Nummer',
  },
  helper: {
    title: 'Mit Telefon zu Hause',
    phones: 'Welches Telefon soll klingeln?',
    kinds: {
      cordless: 'Schnurlostelefon',
      corded: 'Analoges Telefon',
      isdn: 'ISDN',
      other: 'Telefon',
    },
    changeNeedsConfirmation: 'Der Router kann für diese Auswahl eine Bestätigung verlangen.',
    dial: 'Jetzt wählen',
    dialing: {
      title: 'Der Router wählt',
      message: '„{{phone}}“ klingelt, sobald die Gegenseite abnimmt.',
    },
    cancel: 'Wählen abbrechen',
    cancelled: 'Wählen abgebrochen',
    empty: {
      title: 'Kein passendes Telefon',
      message:
        'Verbinde ein schnurloses, analoges oder ISDN-Telefon mit dem Router. Für IP-Telefone gibt es keine Wählhilfe.',
    },
  },
  validation: {
    number: 'Gib eine Rufnummer mit 2 bis 32 Ziffern und ohne Buchstaben ein.',
    accessNumber: 'Gib deine Festnetznummer mit Vorwahl ein.',
    pin: 'Gib genau vier Ziffern ein.',
  },
};

export const dialingErrors = {
  callthroughPinMissing:
    'Die PIN ist nicht mehr auf diesem Handy. Gib sie unter Mehr > Callthrough neu ein.',
  dialerUnavailable: 'Die Telefon-App hat den Anruf nicht gestartet.',
  internalNumber: 'Diese Nummer funktioniert nur in deinem Festnetz.',
};
