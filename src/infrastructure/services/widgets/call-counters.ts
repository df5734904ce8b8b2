import type { TFunction } from 'i18next';
import { getCallHistoryStore } from '../../../data/store/call-history.store';
import { listVisibleCalls } from '../../../domain/calls/call-history';
import { formatAppLink } from '../../../domain/links/app-link';
import { toRouterDateTime } from '../../../domain/routers/router-time';
import { listUnheard } from '../../../domain/voicemail/voicemail';
import type { WidgetCounter } from '../../../domain/widgets/widget-content';
import type { AppContext } from '../../app-context';
import { regionQuery } from '../../queries/region.query';
import { voicemailQuery } from '../../queries/voicemail.query';

// The router does not record which missed calls were seen, so the count covers a period.
const MISSED_CALL_PERIOD_MS = 24 * 3600_000;

/** A count is undefined until its list was fetched once. */
interface CallCounts {
  missedCallCount: number | undefined;
  voicemailCount: number | undefined;
}

export function getCallCounts(app: AppContext, routerId: string): CallCounts {
  const history = getCallHistoryStore(app.storage, routerId).getState();
  const mailbox = voicemailQuery.getData(app, routerId);
  const periodStart = toRouterDateTime(
    Date.now() - MISSED_CALL_PERIOD_MS,
    regionQuery.getData(app, routerId)?.utcOffsetMinutes,
  );
  const missedCalls = listVisibleCalls(history).filter(
    call => call.type === 'missed' && call.date >= periodStart,
  );
  return {
    missedCallCount: history.isSynced ? missedCalls.length : undefined,
    voicemailCount: mailbox && listUnheard(mailbox.messages).length,
  };
}

export function createCallCounters(
  t: TFunction,
  routerId: string,
  { missedCallCount, voicemailCount }: CallCounts,
): WidgetCounter[] {
  return [
    {
      countText: String(missedCallCount ?? '–'),
      label: t('widgets.missedCalls'),
      url: formatAppLink({ routerId, target: 'missed-calls' }),
    },
    {
      countText: String(voicemailCount ?? '–'),
      label: t('widgets.voicemails'),
      url: formatAppLink({ routerId, target: 'voicemail' }),
    },
  ];
}
