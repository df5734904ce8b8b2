const AGENT_UNREACHABLE_HINT =
  'Check that the computer is on, the agent is running and the firewall allows it. Away from home, you need a VPN.';
const UNSAVED_WORK_WARNING = 'All open programs are closed, so work that is not saved may be lost.';

export const computers = {
  title: 'Computers',
  computer: 'Computer',
  addComputer: 'Add computer',
  addHint: 'Wake it, lock it or shut it down from here',
  editComputer: 'Edit computer',
  state: {
    online: 'Online',
    waking: 'Waking…',
    wakeTimedOut: 'Did not wake',
    offline: 'Asleep or off',
    unknown: 'Unknown',
  },
  picker: {
    manual: 'Enter details yourself',
    manualHint: 'For a computer that is not listed',
    search: 'Name or address',
    computers: 'Computers in your network',
    otherDevices: 'Other devices',
    empty: 'Switch the computer on and refresh this list, or enter its details yourself.',
  },
  form: {
    mac: 'MAC address',
    macHint: 'The router wakes the computer at this address. Use the one of its cable connection.',
    remoteControl: 'Remote control',
    ip: 'IP address',
    ipHint: 'Optional if you only want to wake the computer.',
    agentPort: 'Agent port',
  },
  validation: {
    mac: 'Enter 12 characters from 0–9 and A–F, such as 3C:7C:3F:1A:2B:4D.',
    ip: 'Enter an IP address such as 192.168.178.30, or the computer’s network name.',
    pairingCode: 'Enter all 20 letters and digits, as the agent shows them.',
    commandLine: 'Enter a command.',
    singleLine: 'Enter the command in one line. Join several with &&.',
  },
  delete: {
    computer: {
      action: 'Delete computer',
      message:
        'Its pairing and commands are removed from this phone. Nothing changes on the computer.',
    },
    command: { action: 'Delete command', message: 'The command is removed from this phone.' },
  },
  wake: {
    action: 'Wake',
    actionFor: 'Wake {{name}}',
    sent: 'Wake signal sent to {{name}}',
    online: '{{name}} is online',
    timedOut: {
      title: 'Still not online after two minutes',
      message:
        'Connect the computer by cable, and turn on “Wake on LAN” in its BIOS and its network settings.',
    },
  },
  agent: {
    connecting: 'Connecting to the agent…',
    asleep: 'The other actions are available once the computer is awake.',
    setup: {
      title: 'Set up remote control',
      message: 'Waking works already. For the other actions, pair with the Boxline agent.',
      needsAddress: 'Waking works already. For the other actions, first add the IP address.',
    },
    unreachable: { title: 'Agent not reachable', message: AGENT_UNREACHABLE_HINT },
    otherAddress: {
      title: 'Use {{ip}}',
      message: 'The router lists the computer at this address.',
    },
    secretRejected: {
      title: 'Pairing code rejected',
      message: 'The agent has a new code. Enter it to control this computer again.',
      action: 'Pair',
    },
    certificateChanged: {
      title: 'Fingerprint changed',
      message: 'The agent was set up anew, or another device answers. Nothing is sent to it.',
      action: 'Check',
    },
  },
  pairing: {
    title: 'Pair with the agent',
    startStep: 'Copy the Boxline agent to {{name}} and start it with Node.js:',
    compareStep: 'Check that it shows the fingerprint below. If not, do not pair.',
    codeStep: 'Enter its pairing code.',
    searching: 'Looking for the agent at {{ip}}, port {{port}}…',
    fingerprint: 'Fingerprint',
    code: 'Pairing code',
    codeHint: 'The agent shows the code on its first start. To see it again, run:',
    action: 'Trust and pair',
    paired: 'Paired with {{name}}',
  },
  actions: {
    title: 'Actions',
    pending: 'Waiting for {{name}}…',
    unsupported: 'Not supported on this computer: {{actions}}',
    screenshot: { label: 'Screenshot' },
    lock: { label: 'Lock', done: '{{name}} is being locked' },
    logOff: {
      label: 'Log off',
      question: 'Log off from {{name}}?',
      warning: 'Unsaved work may be lost. The agent stops until you log on at the computer again.',
      confirm: 'Log off now',
      done: '{{name}} is logging off',
    },
    sleep: {
      label: 'Sleep',
      question: 'Put {{name}} to sleep?',
      warning: 'Programs stay open. Downloads and calls are interrupted.',
      confirm: 'Sleep now',
      done: '{{name}} is going to sleep',
    },
    hibernate: {
      label: 'Hibernate',
      question: 'Hibernate {{name}}?',
      warning: 'The computer saves its open programs and switches off.',
      confirm: 'Hibernate now',
      done: '{{name}} is hibernating',
    },
    restart: {
      label: 'Restart',
      question: 'Restart {{name}}?',
      warning: UNSAVED_WORK_WARNING,
      confirm: 'Restart now',
      done: '{{name}} is restarting',
    },
    shutDown: {
      label: 'Shut down',
      question: 'Shut down {{name}}?',
      warning: UNSAVED_WORK_WARNING,
      confirm: 'Shut down now',
      done: '{{name}} is shutting down',
    },
  },
  screenshot: {
    capturing: 'Taking a screenshot…',
    failed: 'No screenshot',
    image: 'Screen of {{name}}',
    retake: 'Take a new screenshot',
  },
  commands: {
    title: 'Your commands',
    add: 'Add command',
    addHint: 'Start a backup or any other program',
    edit: 'Edit command',
    commandLine: 'Command',
    commandLineHint:
      'As you would type it in the computer’s Command Prompt or Terminal. It may run for 60 seconds.',
    needsConfirmation: 'Ask before running',
    disabled: {
      title: 'Commands are turned off',
      message: 'To turn them on, start the agent on the computer with this option:',
    },
    run: 'Run',
    runNamed: 'Run {{name}}',
    question: 'Run “{{name}}” on {{computer}}?',
    confirm: 'Run now',
    notRun: { title: 'No result yet', message: 'Run the command to see its output here.' },
    outcome: {
      running: 'Running…',
      succeeded: 'Finished',
      failed: 'Failed',
      timedOut: 'Stopped',
      noResult: 'No result',
    },
    exitCode: 'Exit code {{exitCode}}',
    timeLimit: 'The command took longer than 60 seconds.',
    killed: 'The command was ended on the computer.',
    output: 'Output',
    noOutput: 'The command wrote no output.',
    truncated: 'Only the first megabyte of the output is shown.',
  },
};

export const computersErrors = {
  agentActionFailed: 'The computer could not do this. It reports: “{{reason}}”',
  agentActionUnsupported: 'This computer does not support this action.',
  agentCertificateChanged:
    'The agent’s fingerprint changed, so nothing was sent. Go to the computer’s page to check it.',
  agentCommandsDisabled:
    'Commands are turned off. Start the agent on the computer with the option --allow-commands.',
  agentNotPaired: 'Pair with the agent on this computer first.',
  agentOutcomeUnknown:
    'The computer did not confirm this. Check whether it took effect before you try again.',
  agentRateLimited: 'The agent is blocking this phone after too many wrong codes. Wait a minute.',
  agentSecretRejected: 'The agent rejected the pairing code. Compare it with the one it shows.',
  agentUnexpectedReply:
    'Boxline does not understand the computer’s answer. Check the IP address and the agent port.',
  agentUnreachable: `Agent not reachable. ${AGENT_UNREACHABLE_HINT}`,
  duplicateComputer: 'You have already added this MAC address as “{{name}}”.',
};
