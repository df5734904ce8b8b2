export const connection = {
  offline: { title: 'Router not reachable', message: 'Last updated: {{time}}', action: 'Retry' },
  restarting: { title: 'Router is restarting', message: 'Reconnecting in {{countdown}}' },
  lockedOut: {
    title: 'Too many login attempts',
    message: 'The router accepts logins again in {{countdown}}',
  },
  passwordRejected: {
    title: 'Password rejected',
    message: 'Sign in again to reconnect',
    action: 'Sign in',
  },
  certificateChanged: {
    title: 'Certificate not trusted',
    message: 'Nothing is sent until you check it',
    action: 'Check',
  },
  certificate: {
    changedTitle: 'The router’s certificate changed',
    changedMessage:
      'Nothing was sent. This can follow a router update, or mean that another device is posing as your router. Compare it with the router’s own page.',
    renewedMessage:
      'Nothing was sent. The new certificate has the same key as the trusted one, so your router has most likely just renewed it.',
    newTitle: 'Check another certificate',
    newMessage:
      'Nothing was sent. At {{host}} the router shows a certificate that you have not trusted yet. Compare it with the router’s own page.',
    approved: 'Trusted until now',
    presented: 'New (SHA-256)',
    allowRenewal: 'Trust future renewals with this key',
    reject: 'Stay disconnected',
    approve: 'Trust the new certificate',
  },
  secondFactor: {
    title: 'Confirm on your router',
    message: 'The router protects this change. Confirm it in one of these ways within two minutes.',
    button: 'Press any button on the router',
    dial: 'Dial {{code}} on a home phone',
    totp: 'Code from your authenticator app',
    submitTotp: 'Confirm code',
    wrongTotp: 'The router did not accept this code.',
    waiting: 'Waiting for the router…',
  },
};
