export const settings = {
  title: 'Einstellungen',
  summary: 'Mitteilungen, Ansage, Darstellung',
  sections: { notifications: 'Mitteilungen', appearance: 'Darstellung' },
  switches: {
    notifyCalls: { title: 'Verpasste Anrufe', subtitle: 'Wenn niemand abnimmt' },
    notifyAnsweredCalls: {
      title: 'Alle eingehenden Anrufe',
      subtitle: 'Auch wenn jemand abnimmt',
    },
    notifyVoicemail: { title: 'Sprachnachrichten', subtitle: 'Wenn jemand eine hinterlässt' },
    notifyFax: { title: 'Faxe', subtitle: 'Wenn ein Fax ankommt' },
    voiceAnnounce: { title: 'Anrufer ansagen', subtitle: 'Sagt beim Klingeln den Namen' },
    monitorInBackground: {
      title: 'Live-Anrufe im Hintergrund',
      subtitle: 'Meldet sich sofort, auch bei geschlossener App',
    },
    lookupEnabled: {
      title: 'Unbekannte Anrufer nachschlagen',
      subtitle: 'Zeigt Ort oder Mobilfunknetz. Keine Nummer verlässt dein Handy.',
    },
  },
  needsMissedCalls: 'Schalte zuerst verpasste Anrufe ein',
  pollInterval: {
    android: 'Ist Boxline geschlossen, fragt es deine Router etwa alle 15 Minuten ab.',
    ios: 'Ist Boxline geschlossen, bestimmt iOS, wann es deine Router abfragt: bestenfalls alle 15 Minuten.',
  },
  notificationsOff: 'Boxline darf dir keine Mitteilungen senden.',
  theme: { title: 'Design', light: 'Hell', dark: 'Dunkel' },
  language: 'Sprache',
  followsSystem: 'Wie dein Handy',
  deviceIcons: { title: 'Gerätesymbole', subtitle: 'Für die Geräte in deinem Netzwerk' },
  permissions: {
    title: 'Berechtigungen',
    summary: 'Mitteilungen, Standort, Hintergrund',
    homeWifi:
      'Zu Hause erreicht Boxline deinen Router direkt, unterwegs über den Fernzugang. Wo du bist, erkennt es am Namen deines WLANs.',
    needsLocation: 'Erlaube zuerst den Standort.',
    consequences: {
      notifications: 'Ohne Erlaubnis siehst du neue Anrufe erst, wenn du die App öffnest.',
      location: 'Ohne Erlaubnis dauert das Verbinden unterwegs ein paar Sekunden länger.',
      backgroundLocation:
        'Ohne Erlaubnis muss jede Abfrage im Hintergrund beide Adressen probieren.',
    },
  },
  backgroundActivity: {
    title: 'Aktivität im Hintergrund',
    reason: 'Damit sieht Boxline auch bei geschlossener App pünktlich nach neuen Anrufen.',
    restriction: {
      android:
        'Die Akku-Optimierung kann Mitteilungen verzögern und Live-Anrufe unterbrechen. Schalte sie für Boxline aus.',
      ios: 'Die Hintergrundaktualisierung ist aus. Bei geschlossener App kommen deshalb keine Mitteilungen.',
    },
  },
  about: {
    title: 'Über Boxline',
    version: 'Version {{version}}',
    privacy: 'Datenschutz',
    localData: {
      title: 'Deine Daten bleiben bei dir',
      subtitle:
        'Boxline hat kein Konto und keinen Server. Anrufe und Kontakte bleiben auf deinem Router und diesem Handy, Kennwörter in dessen sicherem Speicher.',
    },
    crashReports: {
      title: 'Absturzberichte',
      subtitle:
        'Ein Absturz kann an Firebase Crashlytics gemeldet werden: mit seiner Art, der Stelle im Programm und technischen Daten des Handys. Namen, Nummern und Kennwörter sind nie enthalten.',
    },
    credits: 'Datenquellen',
    trademark: 'Boxline ist eine unabhängige App. FRITZ! und FRITZ!Box sind Marken ihres Inhabers.',
  },
  crash: {
    title: 'Etwas ist schiefgegangen',
    message:
      'Boxline konnte diese Ansicht nicht anzeigen. Deine Router und gespeicherten Daten sind nicht betroffen.',
    action: 'Zurück zum Start',
  },
  startFailure: {
    title: 'Boxline konnte nicht starten',
    message:
      'Deine gespeicherten Daten ließen sich nicht lesen; geändert wurde nichts. Passiert das wieder, gib Speicherplatz frei und starte dein Handy neu.',
    action: 'Erneut versuchen',
  },
};
