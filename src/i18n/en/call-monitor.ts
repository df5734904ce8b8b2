export const callMonitor = {
  title: 'Live calls',
  activity: 'Activity',
  connected: 'Live',
  disconnected: 'Paused',
  connecting: 'Connecting to your router…',
  idle: { title: 'Waiting for calls', message: 'Calls appear here the moment they begin.' },
  emptyFeed: { title: 'Nothing yet', message: 'Every ring, answer and hang-up is listed here.' },
  kinds: {
    ringing: 'Ringing',
    dialing: 'Calling',
    connected: 'Answered',
    missed: 'Missed',
    unanswered: 'No answer',
    ended: 'Ended after {{duration}}',
  },
  talking: 'Talking',
  seconds: '{{seconds}} s',
  earlierCall: 'A call that was already in progress',
  unreachable: {
    title: 'Only at home or over VPN',
    message: 'Live calls need your home network. They resume by themselves when you are back.',
  },
  setup: {
    title: 'Turn on live calls',
    message: 'Your router does not report its calls yet. You need to do this only once.',
    pickUp: 'Pick up a phone that is connected to your router.',
    dial: 'Dial #96*5* and press the call button.',
    hangUp: 'Wait for the tone, then hang up.',
    privacy:
      'Every device in your home network can then see who is calling. To turn it off again, dial #96*4*.',
    check: 'Check again',
    stillOff: 'Live calls are still off on your router.',
  },
  needsOpenApp:
    'On an iPhone, live calls need Boxline to be open. Missed calls still arrive as notifications.',
  serviceFailed: 'Your phone did not allow this. Turn it off and on again.',
  banner: {
    ringing: 'Ringing at home',
    mute: 'Stop announcing callers',
    dismiss: 'Dismiss',
  },
  speech: {
    name: 'Call from {{name}}',
    city: 'Call from a number in {{city}}',
    unknown: 'Call from an unknown number',
    withheld: 'Call from a withheld number',
  },
};
