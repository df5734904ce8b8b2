export type VoicemailParams = Record<never, never>;
