export type VoicemailParams = {
  /** `voicemailId` is the open message. It waits for a tap on Play unless `shouldPlay` is set. */
  Voicemail: { voicemailId?: string; shouldPlay?: boolean } | undefined;
};
