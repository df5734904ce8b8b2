export type VoicemailErrorCode = 'playbackFailed' | 'voicemailDeleted';
