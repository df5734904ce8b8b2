export const notifications = {
  channels: {
    missedCall: 'Verpasste Anrufe',
    answeredCall: 'Angenommene Anrufe',
    voicemail: 'Sprachnachrichten',
    fax: 'Faxe',
    ringing: 'Klingelnde Anrufe',
    connection: 'Verbindungsprobleme',
    monitor: 'Live-Anrufe im Hintergrund',
  },
  titles: {
    missedCall: 'Verpasster Anruf',
    answeredCall: 'Angenommener Anruf',
    voicemail: 'Neue Sprachnachricht',
    fax: 'Neues Fax',
  },
  certificateChanged: {
    title: 'Prüfe das Zertifikat deines Routers',
    body: '{{router}} hat ein neues Zertifikat. Öffne Boxline, um wieder Mitteilungen zu erhalten.',
  },
  passwordRejected: {
    title: 'Melde dich am Router an',
    body: '{{router}} hat das Kennwort abgelehnt. Öffne Boxline, um wieder Mitteilungen zu erhalten.',
  },
  monitor: { title: 'Live-Anrufe sind an', body: 'Boxline meldet, wenn dein Festnetz klingelt.' },
  routerDeleted: 'Dieser Router ist in Boxline nicht mehr eingerichtet.',
};
