export const voicemail = {
  title: 'Anrufbeantworter',
  tile: 'Nachrichten',
  machine: {
    unnamed: 'Anrufbeantworter {{position}}',
    on: 'An',
    off: 'Aus',
    newCount: '{{messageCount}} neu',
  },
  storageFull: {
    title: 'Der Speicher des Routers ist voll',
    message: 'Lösche alte Nachrichten, damit neue aufgenommen werden können.',
  },
  noMachines: {
    title: 'Noch kein Anrufbeantworter',
    message: 'Richte ihn in der Router-Oberfläche unter Telefonie > Anrufbeantworter ein.',
  },
  noMessages: {
    title: 'Keine Nachrichten',
    message: 'Hier erscheinen die Nachrichten, die man dir hinterlässt.',
  },
  messages: 'Nachrichten',
  new: 'Neu',
  noRecording: 'Es wurde aufgelegt, ohne eine Nachricht zu hinterlassen.',
  notDownloaded:
    'Diese Nachricht ist noch nicht auf diesem Handy. Dafür ist einmal eine Verbindung zum Router nötig.',
  playFrom: 'Nachricht von {{caller}} abspielen',
  player: {
    play: 'Abspielen',
    pause: 'Pause',
    rewind: '10 Sekunden zurück',
    position: 'Wiedergabeposition',
    speaker: 'Lautsprecher',
    earpiece: 'Hörer',
    output: 'Tonausgabe: {{output}}',
  },
  callBack: 'Zurückrufen',
  share: 'Nachricht teilen',
  showCaller: 'Anrufer anzeigen',
  markAllHeard: 'Alle als gehört markieren',
  markHeard: 'Als gehört markieren',
  markUnheard: 'Als neu markieren',
  delete: {
    action: 'Nachricht löschen',
    title: 'Diese Nachricht löschen?',
    message:
      'Sie wird im Router und auf diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.',
    done: 'Nachricht gelöscht',
  },
};

export const voicemailErrors = {
  playbackFailed: 'Dieses Handy konnte die Nachricht nicht abspielen.',
  recordingMissing:
    'Der Router findet diese Aufnahme nicht. Nimmt er auf einen USB-Speicher auf, prüfe, ob dieser angeschlossen ist.',
  voicemailDeleted: 'Diese Nachricht ist nicht mehr im Router.',
};
