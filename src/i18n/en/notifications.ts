export const notifications = {
  channels: {
    missedCall: 'Missed calls',
    answeredCall: 'Answered calls',
    voicemail: 'Voicemails',
    fax: 'Faxes',
    ringing: 'Ringing calls',
    connection: 'Connection problems',
    monitor: 'Live calls in the background',
  },
  titles: {
    missedCall: 'Missed call',
    answeredCall: 'Answered call',
    voicemail: 'New voicemail',
    fax: 'New fax',
  },
  certificateChanged: {
    title: 'Check your router’s certificate',
    body: '{{router}} has a new certificate. Open Boxline to get notifications again.',
  },
  passwordRejected: {
    title: 'Sign in to your router',
    body: '{{router}} rejected the password. Open Boxline to get notifications again.',
  },
  monitor: { title: 'Live calls are on', body: 'Boxline tells you when your landline rings.' },
  routerDeleted: 'This router is no longer set up in Boxline.',
};
