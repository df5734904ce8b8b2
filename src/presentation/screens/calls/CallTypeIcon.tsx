import type { CallType } from '../../../domain/calls/call';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import type { Tone } from '../../constants/theme';

const BADGE_BY_CALL_TYPE: Record<CallType, { name: IconName; tone: Tone }> = {
  incoming: { name: 'call-received', tone: 'success' },
  missed: { name: 'call-missed', tone: 'error' },
  outgoing: { name: 'call-made', tone: 'primary' },
  blocked: { name: 'block', tone: 'neutral' },
  active: { name: 'phone-in-talk', tone: 'success' },
};

export function CallTypeIcon({ type }: { type: CallType }) {
  return <IconBadge {...BADGE_BY_CALL_TYPE[type]} />;
}
