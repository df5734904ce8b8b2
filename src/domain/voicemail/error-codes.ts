export type VoicemailErrorCode = 'timeout';
