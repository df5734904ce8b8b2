export const widgets = {
  title: 'Widgets und Kurzbefehle',
  summary: 'Boxline auf deinem Startbildschirm',
  kinds: {
    device: 'Smart-Home-Gerät',
    deviceList: 'Geräteliste',
    calls: 'Anrufe',
    switch: 'Router-Schalter',
  },
  guestWifi: 'Gast-WLAN',
  diversion: 'Umleitung {{position}}',
  callBlock: 'Rufsperre {{position}}',
  wifiOff: 'WLAN ist aus',
  removed: 'Fehlt am Router',
  switchOn: '{{name}} einschalten',
  switchOff: '{{name}} ausschalten',
  missedCalls: 'Verpasst in 24 Std.',
  voicemails: 'Neue Nachrichten',
  dateTimePattern: 'd.M. H:mm',
  pending: 'Moment\u00A0…',
  problems: {
    offline: 'Offline',
    needsUser: 'Öffne die App',
    notAllowed: 'Nicht erlaubt',
    fetchFailed: 'Nicht aktuell',
    writeFailed: 'Nicht geändert',
    unconfirmed: 'Nicht bestätigt',
  },
  unconfigured: {
    title: 'Nicht eingerichtet',
    message: 'Zum Bearbeiten gedrückt halten oder neu hinzufügen.',
  },
  config: {
    prompts: {
      device: 'Wähle ein Gerät',
      deviceList: 'Wähle Geräte in deiner Reihenfolge',
      switch: 'Wähle, was du schalten willst',
    },
    callsHint: 'Das Widget zeigt nur die Anzahl, aber nie, wer angerufen hat.',
    noRouter: {
      title: 'Noch kein Router',
      message: 'Öffne Boxline und füge deinen Router hinzu. Füge das Widget dann erneut hinzu.',
    },
    noSwitches: {
      title: 'Nichts zu schalten',
      message: 'Dieser Router hat kein Gast-WLAN, keinen Anrufbeantworter und keine Umleitung.',
    },
  },
  shortcuts: {
    missedCalls: 'Verpasste Anrufe',
    voicemail: 'Nachrichten',
    guestQr: 'Gast-QR-Code',
    favorite: 'Dein erster Geräte-Favorit',
  },
  help: {
    addTitle: 'Widget hinzufügen',
    android: {
      open: 'Halte eine freie Stelle auf deinem Startbildschirm gedrückt.',
      add: 'Wähle „Widgets“, dann Boxline, und ziehe ein Widget an seinen Platz.',
      configure: 'Wähle, was es zeigt, und tippe auf „Speichern“.',
      usage:
        'Schalter wirken direkt auf dem Startbildschirm. Widgets aktualisieren sich etwa alle 15 Minuten oder wenn du auf ihre Uhrzeit tippst.',
    },
    ios: {
      open: 'Halte eine freie Stelle auf deinem Home-Bildschirm gedrückt (ab iOS 17).',
      add: 'Tippe auf „Bearbeiten“ und „Widget hinzufügen“ oder auf das Plus, und wähle Boxline.',
      configure:
        'Halte das Widget gedrückt und wähle sein Gerät unter „Widget bearbeiten“. Die Liste zeigt deine Favoriten zuerst.',
      usage:
        'Widgets zeigen den zuletzt geladenen Zustand. Tippe auf ein Gerät, um es in der App zu steuern.',
    },
    tiles: 'Ein Gerät oder Schalter',
    picture: 'Beispiel für das Widget „{{name}}“',
    shortcutsTitle: 'Kurzbefehle',
    shortcutsHint:
      'Halte das Boxline-Symbol gedrückt, um diese Ziele deines Standard-Routers direkt zu öffnen.',
    examples: {
      thermostat: 'Wohnzimmer',
      socket: 'Waschmaschine',
      lamp: 'Leselampe',
      idleSocket: 'Kaffeemaschine',
    },
  },
};
