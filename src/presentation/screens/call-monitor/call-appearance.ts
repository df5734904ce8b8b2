export const APPEARANCE_BY_KIND = {
  ringing: { icon: 'ring-volume', tone: 'primary' },
  dialing: { icon: 'phone-forwarded', tone: 'primary' },
  connected: { icon: 'phone-in-talk', tone: 'success' },
  missed: { icon: 'phone-missed', tone: 'error' },
  unanswered: { icon: 'call-end', tone: 'neutral' },
  ended: { icon: 'call-end', tone: 'neutral' },
} as const;
