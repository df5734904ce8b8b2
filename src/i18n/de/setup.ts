export const setup = {
  step: 'Schritt {{step}} von {{stepCount}}',
  find: {
    welcome: 'Willkommen bei Boxline',
    title: 'Router finden',
    message: 'Verbinde dieses Handy mit dem WLAN deiner FRITZ!Box und wähle den Router aus.',
    searching: 'WLAN wird durchsucht\u00A0…',
    noneTitle: 'Kein Router gefunden',
    noneMessage:
      'Prüfe, ob dieses Handy im WLAN des Routers ist, oder gib unten seine Adresse ein.',
    searchAgain: 'Erneut suchen',
    manual: 'Oder Adresse eingeben',
    address: 'Router-Adresse',
    connect: 'Verbinden',
    supported: 'Unterstützt',
    unsupported: 'Nicht unterstützt',
    added: 'Hinzugefügt',
  },
  certificate: {
    title: 'Ist das dein Router?',
    message: 'Boxline merkt sich dieses Zertifikat und spricht nur mit dem Gerät, das es besitzt.',
    fingerprint: 'Fingerabdruck (SHA-256)',
    hint: 'Um sicherzugehen, öffne die Router-Oberfläche im Browser mit https und vergleiche den Fingerabdruck in den Zertifikatsdetails des Browsers.',
    approve: 'Diesem Router vertrauen',
  },
  login: {
    title: 'Am Router anmelden',
    message: 'Nutze dieselbe Anmeldung wie in der Router-Oberfläche. Sie bleibt auf diesem Handy.',
    username: 'Benutzername',
    chooseUser: 'Benutzer auswählen',
    password: 'Kennwort',
    submit: 'Anmelden',
  },
  access: {
    title: 'Name und Fernzugang',
    message:
      'Der Name unterscheidet deine Router. Mit dem Fernzugang funktioniert Boxline auch unterwegs.',
    defaultName: 'Zuhause',
    prefilled: 'Optional. Von deinem Router übernommen.',
  },
  permissions: {
    title: 'Nichts verpassen',
    message: 'Alles hier ist freiwillig und lässt sich später ändern.',
    finish: 'Fertig',
  },
};

export const permissions = {
  notifications: {
    title: 'Mitteilungen',
    reason: 'Meldet verpasste Anrufe, Sprachnachrichten und Faxe.',
  },
  location: {
    title: 'Standort',
    reason:
      'Nur mit dieser Berechtigung verrät dein Handy den WLAN-Namen. Boxline erkennt daran, ob du zu Hause bist, und liest nie deine Position.',
  },
  backgroundLocation: {
    title: 'Standort im Hintergrund',
    reason:
      'Damit erkennt Boxline dein Heim-WLAN auch, wenn die geschlossene App nach neuen Anrufen sieht.',
  },
  allow: 'Erlauben',
  allowNamed: 'Erlauben: {{permission}}',
  granted: 'Erlaubt',
  openSettings: 'Einstellungen öffnen',
};
