export const diversions = {
  title: 'Diversions',
  blocks: 'Refused calls',
  rule: '{{calls}} go to {{target}}',
  parallelRule: '{{calls}} also ring {{target}}',
  scopes: {
    all: 'All calls',
    withheld: 'Calls from withheld numbers',
    fromNumber: 'Calls from {{number}}',
    toOwnNumber: 'Calls to {{number}}',
    toAnalogLine: 'Calls to the analogue line',
    toPhoneSocket: 'Calls to socket FON {{number}}',
    inPhonebook: 'Calls from a selected phone book',
    notInPhonebook: 'Calls from outside your phone book',
    vip: 'Calls from important people',
    notVip: 'Calls from anyone but important people',
    unknown: 'Certain calls',
  },
  targets: { machine: 'answering machine “{{name}}”', internal: 'extension {{number}}' },
  modes: {
    immediately: 'Immediately',
    shortDelay: 'After a few rings',
    longDelay: 'After ringing for a long time',
    delay: 'When nobody answers',
    busy: 'When the line is busy',
    delayOrBusy: 'When busy or nobody answers',
    parallel: 'At the same time as your phones',
    directCall: 'As a direct call',
    doNotDisturb: 'While do not disturb is on',
    vip: 'For important people',
    noSignal: 'No phone rings',
    off: 'Not diverted',
    unknown: 'As set on the router',
  },
  editHint: 'Add or change rules under Telephony > Call Handling on the router’s own page.',
  empty: {
    title: 'No diversions yet',
    message:
      'Add one under Telephony > Call Handling on the router’s own page, then switch it here.',
  },
};

export const diversionsErrors = {
  diversionChanged:
    'This rule has changed on the router, so nothing was switched. Check the list and try again.',
};
