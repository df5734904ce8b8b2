export const voicemail = {
  title: 'Answering machine',
  tile: 'Voicemail',
  machine: {
    unnamed: 'Answering machine {{position}}',
    on: 'On',
    off: 'Off',
    newCount: '{{messageCount}} new',
  },
  storageFull: {
    title: 'The router’s storage is full',
    message: 'Delete old messages so that callers can leave new ones.',
  },
  noMachines: {
    title: 'No answering machine yet',
    message: 'Set one up under Telephony > Answering Machine on the router’s own page.',
  },
  noMessages: { title: 'No messages', message: 'Messages that callers leave appear here.' },
  messages: 'Messages',
  new: 'New',
  noRecording: 'The caller hung up without leaving a message.',
  notDownloaded: 'This message is not on this phone yet. It needs a connection to the router once.',
  playFrom: 'Play message from {{caller}}',
  player: {
    play: 'Play',
    pause: 'Pause',
    rewind: 'Back 10 seconds',
    position: 'Playback position',
    speaker: 'Speaker',
    earpiece: 'Earpiece',
    output: 'Sound output: {{output}}',
  },
  callBack: 'Call back',
  share: 'Share message',
  showCaller: 'Show caller',
  markAllHeard: 'Mark all heard',
  markHeard: 'Mark as heard',
  markUnheard: 'Mark as new',
  delete: {
    action: 'Delete message',
    title: 'Delete this message?',
    message: 'It is deleted from the router and from this phone. This cannot be undone.',
    done: 'Message deleted',
  },
};

export const voicemailErrors = {
  playbackFailed: 'This phone could not play the message.',
  recordingMissing:
    'The router cannot find this recording. If it records to a USB drive, check that it is connected.',
  voicemailDeleted: 'That message is no longer on the router.',
};
