export const dialing = {
  options: {
    title: 'Call {{callee}}',
    direct: 'Call from this phone',
    showsMobile: 'They see your mobile number',
    emergency: 'Call emergency numbers from this phone',
    routerDials: 'The router dials, you pick up',
  },
  number: {
    title: 'Dial a number',
    subtitle: 'From this phone or your landline',
    label: 'Phone number',
    call: 'Call',
    lastDialed: 'Last dialled from your landline',
  },
  callthrough: {
    title: 'Callthrough',
    status: {
      notSetUp: 'Not set up',
      showsLandline: 'They see your landline number',
      showsUnknown: 'They see “unknown”',
    },
    introduction:
      'Call over your landline from anywhere. This phone calls your router, which puts you through. Your usual call charges apply.',
    accessNumber: 'Access number',
    accessNumberHint: 'The landline number on which the router accepts callthrough.',
    pin: 'Callthrough PIN',
    pinHint: 'The four digits set on the router. Your phone app may show them in its call history.',
    storedPinHint: 'Leave it empty to keep the saved PIN.',
    shownNumber: 'The person you call sees',
    landline: 'Your landline number',
    unknown: 'Unknown',
    needsTest: 'Takes effect after a test call',
    continueToTest: 'Save and test',
    saved: 'Callthrough saved',
    routerSteps: {
      title: 'Turn it on in your router',
      open: 'On the router’s own page, open Telephony > Call Handling > Call Through and turn it on.',
      numbers:
        'Choose the number for incoming calls, which is your access number, and another one for outgoing calls.',
      pin: 'Set a PIN that is hard to guess, and allow only your mobile number as a caller.',
    },
    remove: {
      action: 'Remove callthrough',
      title: 'Remove callthrough?',
      message:
        'The access number and the PIN are deleted from this phone. Callthrough stays on in the router.',
      done: 'Callthrough removed',
    },
  },
  test: {
    title: 'Test call',
    introduction:
      'Not every router hides your number in callthrough. Until a test call confirms it, people see your landline number.',
    number: 'Number to call',
    numberHint: 'Another phone whose display you can see.',
    start: 'Start test call',
    repeat: 'Repeat test call',
    question: 'What did the other phone show?',
    results: {
      withheld: '“Unknown” or no number',
      shown: 'My landline number',
      noRing: 'It did not ring',
    },
    advice: {
      shown:
        'Your router does not hide the number this way, so people keep seeing it. Your phone provider can hide it for the outgoing number.',
      noRing:
        'Check the access number, the PIN and the router’s settings. If callthrough works with your landline number shown, your router cannot hide it this way.',
    },
    editSettings: 'Change the settings',
    confirmed: 'Callthrough now hides your number',
  },
  helper: {
    title: 'Call from a home phone',
    phones: 'Which phone should ring?',
    kinds: { cordless: 'Cordless phone', corded: 'Analogue phone', isdn: 'ISDN', other: 'Phone' },
    changeNeedsConfirmation: 'The router may ask you to confirm this choice of phone.',
    dial: 'Dial now',
    dialing: {
      title: 'The router is dialling',
      message: '“{{phone}}” rings as soon as the other side answers.',
    },
    cancel: 'Stop dialling',
    cancelled: 'Dialling stopped',
    empty: {
      title: 'No suitable phone',
      message:
        'Connect a cordless, corded or ISDN phone to the router. It cannot dial for IP phones.',
    },
  },
  validation: {
    number: 'Enter a phone number of 2 to 32 digits, without letters.',
    accessNumber: 'Enter your landline number with its area code.',
    pin: 'Enter exactly four digits.',
  },
};

export const dialingErrors = {
  callthroughPinMissing:
    'The PIN is no longer on this phone. Enter it again under More > Callthrough.',
  dialerUnavailable: 'The phone app did not start the call.',
  internalNumber: 'This number works only on your landline.',
};
