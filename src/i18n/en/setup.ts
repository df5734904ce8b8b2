export const setup = {
  step: 'Step {{step}} of {{stepCount}}',
  find: {
    welcome: 'Welcome to Boxline',
    title: 'Find your router',
    message: 'Connect this phone to your FRITZ!Box’s WiFi, then choose the router.',
    searching: 'Searching your WiFi…',
    noneTitle: 'No router found',
    noneMessage: 'Check that this phone is in the router’s WiFi, or enter its address below.',
    searchAgain: 'Search again',
    manual: 'Or enter its address',
    address: 'Router address',
    connect: 'Connect',
    supported: 'Supported',
    unsupported: 'Not supported',
    added: 'Added',
  },
  certificate: {
    title: 'Is this your router?',
    message: 'Boxline remembers this certificate, and talks only to the device that has it.',
    fingerprint: 'Fingerprint (SHA-256)',
    hint: 'To be sure, open the router’s own page in a browser with https, and compare the fingerprint in the browser’s certificate details.',
    approve: 'Trust this router',
  },
  login: {
    title: 'Sign in to your router',
    message: 'Use the same login as on the router’s own page. It is stored only on this phone.',
    username: 'User name',
    chooseUser: 'Choose a user',
    password: 'Password',
    submit: 'Sign in',
  },
  access: {
    title: 'Name and remote access',
    message:
      'The name tells your routers apart. With a remote address, Boxline also works away from home.',
    defaultName: 'Home',
    prefilled: 'Optional. Taken from your router.',
  },
  permissions: {
    title: 'Stay in the know',
    message: 'Each of these is optional, and you can change it later.',
    finish: 'Finish',
  },
};

export const permissions = {
  notifications: {
    title: 'Notifications',
    reason: 'Tells you about missed calls, voicemails and faxes.',
  },
  location: {
    title: 'Location',
    reason:
      'Your phone reveals the WiFi’s name only with this permission. Boxline uses it to tell whether you are at home, and never reads your position.',
  },
  backgroundLocation: {
    title: 'Location in the background',
    reason:
      'Lets Boxline recognise your home WiFi while the app is closed, when it checks for new calls.',
  },
  allow: 'Allow',
  allowNamed: 'Allow: {{permission}}',
  granted: 'Allowed',
  openSettings: 'Open settings',
};
