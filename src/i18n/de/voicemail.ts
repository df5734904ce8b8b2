export const voicemail = {};

export const voicemailErrors = {};
