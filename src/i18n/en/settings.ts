export const settings = {
  title: 'Settings',
  summary: 'Notifications, voice, appearance',
  sections: { notifications: 'Notifications', appearance: 'Appearance' },
  switches: {
    notifyCalls: { title: 'Missed calls', subtitle: 'When nobody picked up' },
    notifyAnsweredCalls: { title: 'All incoming calls', subtitle: 'Also when somebody picked up' },
    notifyVoicemail: { title: 'Voicemails', subtitle: 'When a caller leaves a message' },
    notifyFax: { title: 'Faxes', subtitle: 'When a fax arrives' },
    voiceAnnounce: { title: 'Announce callers', subtitle: 'Speaks the name when it rings' },
    monitorInBackground: {
      title: 'Live calls in the background',
      subtitle: 'Tells you at once, with the app closed',
    },
    lookupEnabled: {
      title: 'Look up unknown callers',
      subtitle: 'Shows their town or mobile network. No number leaves your phone.',
    },
  },
  needsMissedCalls: 'Turn on missed calls first',
  pollInterval: {
    android: 'While Boxline is closed, it checks your routers about every 15 minutes.',
    ios: 'While Boxline is closed, iOS decides when it checks your routers: every 15 minutes at best.',
  },
  notificationsOff: 'Notifications are not allowed.',
  theme: { title: 'Theme', light: 'Light', dark: 'Dark' },
  language: 'Language',
  followsSystem: 'Same as your phone',
  deviceIcons: { title: 'Device icons', subtitle: 'For the devices in your network' },
  permissions: {
    title: 'Permissions',
    summary: 'Notifications, location, background',
    homeWifi:
      'At home, Boxline reaches your router directly; elsewhere it uses the remote address. It tells the two apart by the name of your WiFi.',
    needsLocation: 'Allow location first.',
    consequences: {
      notifications: 'Without it, you see new calls only when you open the app.',
      location: 'Without it, connecting takes a few seconds longer away from home.',
      backgroundLocation: 'Without it, each background check has to try both addresses.',
    },
  },
  backgroundActivity: {
    title: 'Background activity',
    reason: 'Lets Boxline check for new calls on time while the app is closed.',
    restriction: {
      android:
        'Battery optimisation can delay notifications and interrupt live calls. Turn it off for Boxline.',
      ios: 'Background App Refresh is off, so there are no notifications while the app is closed.',
    },
  },
  about: {
    title: 'About Boxline',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    localData: {
      title: 'Your data stays with you',
      subtitle:
        'Boxline has no account and no server. Calls and contacts stay on your router and this phone, and passwords in the phone’s secure storage.',
    },
    crashReports: {
      title: 'Crash reports',
      subtitle:
        'A crash can be reported to Firebase Crashlytics with its kind, its position in the program and technical data about the phone. Names, numbers and passwords are never included.',
    },
    credits: 'Data credits',
    trademark: 'Boxline is an independent app. FRITZ! and FRITZ!Box are trademarks of their owner.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Boxline could not show this screen. Your routers and saved data are not affected.',
    action: 'Back to the start',
  },
  startFailure: {
    title: 'Boxline could not start',
    message:
      'Your saved data could not be read, and nothing was changed. If this happens again, free some storage space and restart your phone.',
    action: 'Try again',
  },
};
