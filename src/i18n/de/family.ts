export const family = {
  title: 'Familie',
  decrease: 'Verringern: {{label}}',
  increase: 'Erhöhen: {{label}}',
  noDevices: 'Noch keine Geräte',
  removedOnRouter: 'Der Router führt es nicht mehr auf.',
  empty: {
    title: 'Noch keine Profile',
    message:
      'Lege für jedes Kind ein Profil an, um die Onlinezeit zu begrenzen und das Internet mit einem Tipp zu pausieren.',
    action: 'Profil anlegen',
  },
  states: {
    online: 'Online',
    disconnected: 'Nicht verbunden',
    paused: 'Pausiert',
    partlyPaused: 'Teils pausiert',
    blocked: 'Gesperrt',
    outsideHours: 'Sperrzeit',
    budgetExhausted: 'Zeit ist um',
    denied: 'Kein Internet',
  },
  reasons: {
    disconnected: 'Dieses Gerät ist ausgeschaltet oder nicht zu Hause.',
    paused: 'Kein Internet, weil du sein Profil pausiert hast.',
    blocked: 'Kein Internet, weil dieses Gerät gesperrt ist.',
    outsideHours: 'Kein Internet, weil sein Profil es um diese Uhrzeit nicht erlaubt.',
    budgetExhausted: 'Kein Internet, weil die Zeit für heute aufgebraucht ist.',
    denied: 'Kein Internet, weil sein Profil es gerade nicht erlaubt.',
  },
  usage: {
    title: 'Onlinezeit heute',
    loading: 'Zeit von heute wird geladen\u00A0…',
    ofLimit: '{{used}} von {{limit}}',
    withoutLimit: 'Heute {{used}} online',
    remaining: 'Noch {{time}}',
    extra: '{{time}} extra',
  },
  pause: {
    action: 'Pausieren',
    done: 'Pausiert: {{names}}',
    failed: 'Nicht pausiert: {{names}}. {{reason}}',
  },
  resume: {
    action: 'Fortsetzen',
    done: 'Pause beendet: {{names}}',
    failed: 'Weiter pausiert: {{names}}. {{reason}}',
  },
  extraTime: {
    action: '{{minutes}} Min. mehr',
    done: '{{minutes}} Minuten mehr für {{names}}',
    failed: 'Keine Extrazeit für {{names}}. {{reason}}',
    offerTitle: 'Mehr Zeit mit einem Ticket',
    offerMessage:
      'Der Router kann hier keine Zeit direkt hinzufügen. Ein Ticket gibt {{minutes}} Minuten, wenn sein Code am Gerät eingegeben wird.',
  },
  ownPhone: {
    title: 'Dieses Handy sperren?',
    message:
      'Damit verliert auch das Handy, das du gerade benutzt, das Internet. Zu Hause erreicht Boxline den Router weiter, du kannst es also rückgängig machen.',
    confirm: 'Trotzdem sperren',
  },
  builtIn: {
    title: 'Feste Profile',
    standard: {
      name: 'Standard',
      description:
        'Gilt für jedes Gerät im Heimnetz ohne anderes Profil, auch für neue und vielleicht für dieses Handy.',
    },
    guest: {
      name: 'Gast',
      description: 'Gilt für jedes Gerät im Gastnetz.',
    },
    unrestricted: {
      name: 'Unbeschränkt',
      description: 'Diese Geräte haben kein Zeitlimit und keinen Filter.',
    },
  },
  profile: {
    title: 'Profil',
    rules: 'Regeln',
    create: 'Neues Profil',
    created: 'Profil angelegt. Weise ihm jetzt Geräte zu.',
    saved: 'Profil gespeichert',
    rename: 'Umbenennen',
    missing: 'Profil nicht gefunden',
    creationUnavailable:
      'Mit dieser FRITZ!OS-Version lassen sich Profile nur in der Router-Oberfläche anlegen. Danach erscheinen sie hier.',
    editingUnavailable:
      'Mit dieser FRITZ!OS-Version lassen sich die Regeln nur in der Router-Oberfläche ändern. Pausieren, Extrazeit und Geräte zuweisen geht hier.',
    deletion: {
      action: 'Profil löschen',
      message:
        'Seine Geräte kehren zum Standardprofil zurück und verlieren diese Zeitlimits und Filter.',
      done: 'Profil gelöscht',
    },
  },
  modes: {
    daily: 'Täglich',
    weekday: 'Je Wochentag',
    unlimited: 'Ohne Limit',
  },
  budget: {
    title: 'Onlinezeit',
    unlimited: 'Beliebig lange, innerhalb der erlaubten Zeiten.',
    shared: 'Geräte teilen sich die Zeit',
  },
  hours: {
    title: 'Erlaubte Zeiten',
    sameEveryDay: 'Jeden Tag gleich',
    differsByDay: 'Je nach Wochentag',
    window: '{{start}} bis {{end}}',
    start: 'Von',
    end: 'Bis',
    notEditable:
      'Dieser Plan hat mehrere Zeiträume am Tag. Boxline lässt ihn, wie er ist; ändere ihn in der Router-Oberfläche.',
    modes: {
      window: 'Zeitraum',
      always: 'Ganztags',
      never: 'Kein Internet',
    },
  },
  filterMode: {
    title: 'Webseitenfilter',
    none: {
      label: 'Kein Filter',
      description: 'Jede Webseite lässt sich öffnen.',
    },
    blacklist: {
      label: 'Gelistete Seiten sperren',
      description: 'Alles außer den gesperrten Seiten lässt sich öffnen.',
    },
    whitelist: {
      label: 'Nur gelistete Seiten erlauben',
      description: 'Nur die erlaubten Seiten lassen sich öffnen.',
    },
  },
  assignment: {
    title: 'Geräte zuweisen',
    action: 'Zuweisen',
    hint: 'Für angehakte Geräte gelten sofort die Regeln von „{{name}}“. Entfernst du den Haken, gilt wieder Standard.',
  },
  devices: {
    title: 'Geräte',
    blockedCount: '{{blockedCount}} gesperrt',
    search: 'Gerätename',
    hint: 'Ist ein Schalter aus, hat das Gerät kein Internet.',
    noMatches: 'Ein Gerät erscheint hier, nachdem es einmal verbunden war.',
    withoutProfile: 'Weitere Geräte',
    unknownProfile: 'Vom Router nicht gemeldet',
    internet: 'Internetzugang',
    internetFor: 'Internet für {{name}}',
    noAddress: 'Änderbar, sobald es wieder verbunden ist',
    deniedByProfile: 'Gerade vom Profil gesperrt',
  },
  tickets: {
    title: 'Tickets',
    summary: 'Codes für {{minutes}} Minuten mehr',
    unused: '{{unusedCount}} unbenutzt',
    ownTitle: 'Deine Tickets',
    description: 'Jedes Ticket gibt einmal {{minutes}} Minuten mehr.',
    issued: 'Ausgegeben',
    used: 'Verbraucht',
    issuedElsewhere: 'Nicht auf diesem Handy erstellt',
    create: 'Ticket erstellen',
    sheetTitle: 'Ticket für {{minutes}} Minuten',
    instructions: 'Öffne fritz.box im Browser des Geräts und gib diesen Code ein. Er gilt einmal.',
    share: 'Code teilen',
    shareText:
      'Dein Ticket für {{minutes}} Minuten Internet: {{code}}\nGib es auf http://fritz.box ein',
    listUnavailable:
      'Mit dieser FRITZ!OS-Version zeigt Boxline nur die Tickets von diesem Handy. Alle findest du in der Router-Oberfläche.',
    empty: {
      title: 'Keine Tickets ausgegeben',
      message: 'Erstelle eins und schicke den Code deinem Kind.',
    },
    renewal: {
      action: 'Tickets erneuern',
      requested: 'Alle Tickets erneuern?',
      exhausted: 'Kein Ticket mehr übrig',
      message:
        'Beim Erneuern werden alle Codes ersetzt. Codes, die du schon geteilt hast, gelten dann nicht mehr.',
      done: 'Tickets erneuert',
    },
  },
  filters: {
    title: 'Webseitenfilter',
    summary: 'Gesperrte und erlaubte Seiten',
    counts: '{{blockedCount}} gesperrt · {{allowedCount}} erlaubt',
    capacity: '{{entryCount}} von {{maxCount}} Seiten',
    placeholder: 'beispiel.de',
    added: 'Zur Liste hinzugefügt',
    remove: '{{domain}} entfernen',
    removed: '{{domain}} entfernt',
    invalid: 'Gib eine Webseite wie beispiel.de ein oder füge einen Link ein.',
    emptyMessage: 'Tippe oben eine Webseite ein oder füge Links ein.',
    unavailable:
      'Mit dieser FRITZ!OS-Version lassen sich die Listen nur in der Router-Oberfläche ändern. Sie gelten weiter.',
    black: {
      tab: 'Gesperrt',
      field: 'Webseite sperren',
      hint: 'Gilt für Profile mit „Gelistete Seiten sperren“.',
      empty: 'Keine gesperrten Seiten',
    },
    white: {
      tab: 'Erlaubt',
      field: 'Webseite erlauben',
      hint: 'Gilt für Profile mit „Nur gelistete Seiten erlauben“.',
      empty: 'Keine erlaubten Seiten',
    },
  },
};

export const familyErrors = {
  deviceAddressMissing: 'Der Router hat keine Adresse für das Gerät, bis es sich wieder verbindet.',
  deviceNameAmbiguous:
    'Mehrere Geräte haben diesen Namen. Gib jedem in der Router-Oberfläche einen eigenen und versuche es erneut.',
  deviceNotRestrictable: 'Der Router kann dieses Gerät nicht einschränken.',
  duplicateFilterEntry: 'Das steht schon auf der Liste.',
  duplicateProfileName: 'Ein Profil mit diesem Namen gibt es schon.',
  extraTimeUnavailable:
    'Der Router kann dort gerade keine Zeit hinzufügen. Erstelle stattdessen ein Ticket.',
  filterListFull:
    'Der Router fasst höchstens {{maxCount}} Seiten je Liste. Entferne zuerst welche.',
  noTicketLeft: 'Es ist kein Ticket mehr übrig. Erneuere die Tickets.',
  unexpectedProfileForm:
    'Boxline kann dieses Profil nicht sicher lesen. Prüfe und ändere es in der Router-Oberfläche.',
};
