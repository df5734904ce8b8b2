export const family = {
  title: 'Family',
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  noDevices: 'No devices yet',
  removedOnRouter: 'The router no longer lists it.',
  empty: {
    title: 'No profiles yet',
    message: 'Give each child a profile to limit time online and pause the internet with one tap.',
    action: 'Create a profile',
  },
  states: {
    online: 'Online',
    disconnected: 'Not connected',
    paused: 'Paused',
    partlyPaused: 'Partly paused',
    blocked: 'Blocked',
    outsideHours: 'Outside hours',
    budgetExhausted: 'Time is up',
    denied: 'No internet',
  },
  reasons: {
    disconnected: 'This device is switched off or not at home.',
    paused: 'No internet, because you paused its profile.',
    blocked: 'No internet, because this device is blocked.',
    outsideHours: 'No internet, because its profile does not allow it at this hour.',
    budgetExhausted: 'No internet, because today’s time is used up.',
    denied: 'No internet, because its profile does not allow it right now.',
  },
  usage: {
    title: 'Time online today',
    loading: 'Loading today’s time…',
    ofLimit: '{{used}} of {{limit}}',
    withoutLimit: '{{used}} online today',
    remaining: '{{time}} left',
    extra: '{{time}} extra',
  },
  pause: {
    action: 'Pause',
    done: 'Paused: {{names}}',
    failed: 'Not paused: {{names}}. {{reason}}',
  },
  resume: {
    action: 'Resume',
    done: 'Resumed: {{names}}',
    failed: 'Still paused: {{names}}. {{reason}}',
  },
  extraTime: {
    action: '{{minutes}} min more',
    done: '{{minutes}} minutes more for {{names}}',
    failed: 'No extra time for {{names}}. {{reason}}',
    offerTitle: 'Give more time with a ticket',
    offerMessage:
      'The router cannot add time directly here. A ticket gives {{minutes}} minutes when its code is entered on the device.',
  },
  ownPhone: {
    title: 'Block this phone?',
    message:
      'This also takes the internet away from the phone you are using. At home, Boxline still reaches the router, so you can undo it.',
    confirm: 'Block anyway',
  },
  builtIn: {
    title: 'Built-in profiles',
    standard: {
      name: 'Standard',
      description:
        'Applies to every device at home that has no other profile, including new ones and perhaps this phone.',
    },
    guest: {
      name: 'Guest',
      description: 'Applies to every device in the guest network.',
    },
    unrestricted: {
      name: 'Unrestricted',
      description: 'These devices have no time limit and no filter.',
    },
  },
  profile: {
    title: 'Profile',
    rules: 'Rules',
    create: 'New profile',
    created: 'Profile created. Now assign its devices.',
    saved: 'Profile saved',
    rename: 'Rename',
    missing: 'Profile not found',
    creationUnavailable:
      'With this FRITZ!OS version, profiles can only be created on the router’s own page. They then appear here.',
    editingUnavailable:
      'With this FRITZ!OS version, the rules can only be changed on the router’s own page. Pausing, extra time and assigning devices work here.',
    deletion: {
      action: 'Delete profile',
      message: 'Its devices return to the Standard profile and lose these time limits and filters.',
      done: 'Profile deleted',
    },
  },
  modes: {
    daily: 'Every day',
    weekday: 'By weekday',
    unlimited: 'No limit',
  },
  budget: {
    title: 'Time online',
    unlimited: 'As long as they like, within the allowed hours.',
    shared: 'Share time between devices',
  },
  hours: {
    title: 'Allowed hours',
    sameEveryDay: 'The same every day',
    differsByDay: 'Differs by weekday',
    window: '{{start}} to {{end}}',
    start: 'From',
    end: 'Until',
    notEditable:
      'This plan has several periods a day. Boxline keeps it as it is; change it on the router’s own page.',
    modes: {
      window: 'Set hours',
      always: 'All day',
      never: 'No internet',
    },
  },
  filterMode: {
    title: 'Website filter',
    none: {
      label: 'No filter',
      description: 'Every website opens.',
    },
    blacklist: {
      label: 'Block listed sites',
      description: 'Everything opens except the blocked sites.',
    },
    whitelist: {
      label: 'Allow only listed sites',
      description: 'Nothing opens except the allowed sites.',
    },
  },
  assignment: {
    title: 'Assign devices',
    action: 'Assign',
    hint: 'Ticked devices follow the rules of “{{name}}” at once. A device that you untick returns to Standard.',
  },
  devices: {
    title: 'Devices',
    blockedCount: '{{blockedCount}} blocked',
    search: 'Device name',
    hint: 'Turn a switch off to block that device’s internet.',
    noMatches: 'A device appears here after it has connected once.',
    withoutProfile: 'Other devices',
    unknownProfile: 'Not reported by the router',
    internet: 'Internet access',
    internetFor: 'Internet for {{name}}',
    noAddress: 'Can be changed once it connects again',
    deniedByProfile: 'Blocked by its profile for now',
  },
  tickets: {
    title: 'Tickets',
    summary: 'Codes for {{minutes}} minutes more',
    unused: '{{unusedCount}} unused',
    ownTitle: 'Your tickets',
    description: 'Each ticket gives {{minutes}} minutes more, once.',
    issued: 'Issued',
    used: 'Used',
    issuedElsewhere: 'Not created on this phone',
    create: 'Create ticket',
    sheetTitle: 'Ticket for {{minutes}} minutes',
    instructions: 'Open fritz.box in the device’s browser and enter this code. It works once.',
    share: 'Share code',
    shareText:
      'Your ticket for {{minutes}} minutes of internet: {{code}}\nEnter it at http://fritz.box',
    listUnavailable:
      'With this FRITZ!OS version, Boxline lists only the tickets created on this phone. The router’s own page has all of them.',
    empty: {
      title: 'No tickets issued',
      message: 'Create one and send its code to your child.',
    },
    renewal: {
      action: 'Renew tickets',
      requested: 'Renew all tickets?',
      exhausted: 'No ticket left',
      message: 'Renewing replaces all codes. Codes that you have already shared stop working.',
      done: 'Tickets renewed',
    },
  },
  filters: {
    title: 'Website filters',
    summary: 'Blocked and allowed sites',
    counts: '{{blockedCount}} blocked · {{allowedCount}} allowed',
    capacity: '{{entryCount}} of {{maxCount}} sites',
    placeholder: 'example.com',
    added: 'Added to the list',
    remove: 'Remove {{domain}}',
    removed: '{{domain}} removed',
    invalid: 'Enter a website such as example.com, or paste a link.',
    emptyMessage: 'Type a website above, or paste one or more links.',
    unavailable:
      'With this FRITZ!OS version, the lists can only be changed on the router’s own page. They stay in effect.',
    black: {
      tab: 'Blocked',
      field: 'Website to block',
      hint: 'Applies to profiles set to “Block listed sites”.',
      empty: 'No blocked sites',
    },
    white: {
      tab: 'Allowed',
      field: 'Website to allow',
      hint: 'Applies to profiles set to “Allow only listed sites”.',
      empty: 'No allowed sites',
    },
  },
};

export const familyErrors = {
  deviceAddressMissing: 'The router has no address for the device until it connects again.',
  deviceNameAmbiguous:
    'Several devices have this name. Give each its own name on the router’s own page, then try again.',
  deviceNotRestrictable: 'The router cannot restrict this device.',
  duplicateFilterEntry: 'This is already on the list.',
  duplicateProfileName: 'A profile with this name already exists.',
  extraTimeUnavailable: 'The router cannot add time there right now. Create a ticket instead.',
  filterListFull: 'The router holds at most {{maxCount}} sites per list. Remove some first.',
  noTicketLeft: 'No ticket is left. Renew the tickets.',
  unexpectedProfileForm:
    'Boxline cannot read this profile safely. Check and change it on the router’s own page.',
};
