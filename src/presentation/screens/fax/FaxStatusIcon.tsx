import type { Fax } from '../../../domain/fax/fax';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import type { Tone } from '../../constants/theme';

const BADGE_BY_STATUS: Record<Fax['status'], { name: IconName; tone: Tone }> = {
  received: { name: 'move-to-inbox', tone: 'primary' },
  queued: { name: 'schedule', tone: 'neutral' },
  sending: { name: 'send', tone: 'primary' },
  sent: { name: 'done', tone: 'success' },
  failed: { name: 'error-outline', tone: 'error' },
  unknown: { name: 'help-outline', tone: 'warning' },
};

export function FaxStatusIcon({ status }: Pick<Fax, 'status'>) {
  return <IconBadge {...BADGE_BY_STATUS[status]} />;
}
