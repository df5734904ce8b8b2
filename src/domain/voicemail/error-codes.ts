export type VoicemailErrorCode = 'playbackFailed' | 'recordingMissing' | 'voicemailDeleted';
