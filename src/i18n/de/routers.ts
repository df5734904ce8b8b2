export const routers = {
  title: 'Router',
  switcherTitle: 'Deine Router',
  switchRouter: 'Router wechseln, zurzeit {{name}}',
  firmware: 'FRITZ!OS {{version}}',
  default: 'Standard',
  add: 'Router hinzufügen',
  actionsFor: 'Aktionen für {{name}}',
  setDefault: 'Als Standard festlegen',
  setDefaultHint: 'Boxline startet mit diesem Router',
  delete: {
    action: 'Router löschen',
    message:
      'Kennwort, Anrufverlauf, Sprachnachrichten, gespeicherte Faxe und seine Computer werden von diesem Handy entfernt. Am Router ändert sich nichts.',
  },
  route: { local: 'Heimnetz', remote: 'Fernzugang' },
  edit: {
    title: 'Router bearbeiten',
    saved: 'Router gespeichert',
    login: 'Anmeldung',
    loginSaved: 'Angemeldet',
    atHome: 'Zu Hause',
    homeSsid: 'Name des Heim-WLANs',
    homeSsidHint: 'In diesem WLAN nutzt Boxline die Adresse im Heimnetz.',
    useCurrentSsid: 'Aktuelles WLAN übernehmen',
    ssidUnavailable:
      'Der WLAN-Name ist nicht lesbar. Verbinde dich und erlaube den Standortzugriff.',
    localHost: 'Adresse im Heimnetz',
    lanAddress: 'IP-Adresse',
    lanAddressHint: 'Optional. Gilt, wo die Adresse im Heimnetz unbekannt ist, etwa über VPN.',
    port: 'Port für Apps',
    webPort: 'Port der Router-Oberfläche',
    away: 'Unterwegs',
    remoteHost: 'Adresse für den Fernzugang',
    remoteHostHint:
      'Optional. Schalte zuerst in der Router-Oberfläche unter Internet > MyFRITZ!-Konto den Internetzugriff ein.',
    remotePort: 'Port für den Fernzugang',
  },
};
