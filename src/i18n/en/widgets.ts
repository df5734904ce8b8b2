export const widgets = {
  title: 'Widgets and shortcuts',
  summary: 'Boxline on your home screen',
  kinds: {
    device: 'Smart home device',
    deviceList: 'Device list',
    calls: 'Calls',
    switch: 'Router switch',
  },
  guestWifi: 'Guest WiFi',
  diversion: 'Diversion {{position}}',
  callBlock: 'Call block {{position}}',
  wifiOff: 'WiFi is off',
  removed: 'Not on the router',
  switchOn: 'Switch {{name}} on',
  switchOff: 'Switch {{name}} off',
  missedCalls: 'Missed in 24 h',
  voicemails: 'New voicemails',
  dateTimePattern: 'dd/MM H:mm',
  pending: 'One moment…',
  problems: {
    offline: 'Offline',
    needsUser: 'Open the app',
    notAllowed: 'Not allowed',
    fetchFailed: 'Not updated',
    writeFailed: 'Not changed',
    unconfirmed: 'Not confirmed',
  },
  unconfigured: {
    title: 'Not set up',
    message: 'Touch and hold to edit this widget, or add it again.',
  },
  config: {
    prompts: {
      device: 'Choose a device',
      deviceList: 'Choose devices, in the order you want',
      switch: 'Choose what to switch',
    },
    callsHint: 'The widget shows only counts, never who called.',
    noRouter: {
      title: 'No router yet',
      message: 'Open Boxline and add your router. Then add the widget again.',
    },
    noSwitches: {
      title: 'Nothing to switch',
      message: 'This router has no guest WiFi, answering machine or diversion.',
    },
  },
  shortcuts: {
    missedCalls: 'Missed calls',
    voicemail: 'Voicemail',
    guestQr: 'Guest QR code',
    favorite: 'Your first favourite device',
  },
  help: {
    addTitle: 'Add a widget',
    android: {
      open: 'Touch and hold an empty spot on your home screen.',
      add: 'Choose Widgets, then Boxline, and drag a widget into place.',
      configure: 'Choose what it shows, and tap Save.',
      usage:
        'Switches work right on the home screen. Widgets update about every 15 minutes, or when you tap their time.',
    },
    ios: {
      open: 'Touch and hold an empty spot on your Home Screen (iOS 17 or later).',
      add: 'Tap Edit and Add Widget, or the plus, then choose Boxline.',
      configure:
        'To choose its device, touch and hold the widget and tap Edit Widget. The list shows your favourites first.',
      usage:
        'Widgets show the last state that Boxline loaded. Tap a device to control it in the app.',
    },
    tiles: 'One device or switch',
    picture: 'Example of the widget “{{name}}”',
    shortcutsTitle: 'Shortcuts',
    shortcutsHint:
      'Touch and hold the Boxline icon to go straight to these on your default router.',
    examples: {
      thermostat: 'Living room',
      socket: 'Washing machine',
      lamp: 'Reading lamp',
      idleSocket: 'Coffee machine',
    },
  },
};
