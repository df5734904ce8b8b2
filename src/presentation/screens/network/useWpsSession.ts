import { useStore } from 'zustand';
import { getWpsSessionStore } from '../../../data/store/wps-session.store';
import { getWpsEndTime, isWpsSessionExpired } from '../../../domain/network/wps';
import { wpsQuery } from '../../../infrastructure/queries/wps.query';
import { useApp, useRouterId } from '../../hooks/useApp';
import { useCountdown } from '../../hooks/useCountdown';
import { useRouterQuery } from '../../hooks/useRouterQuery';

const POLL_INTERVAL_MS = 2000;

/** Follows the current WPS attempt, and polls the router until it has a result. */
export function useWpsSession() {
  const storedSession = useStore(getWpsSessionStore(useApp().storage, useRouterId()));
  const session =
    storedSession && !isWpsSessionExpired(storedSession, Date.now()) ? storedSession : undefined;
  const isRunning = session !== undefined && !session.result;
  const sync = useRouterQuery(wpsQuery, { isEnabled: isRunning, pollIntervalMs: POLL_INTERVAL_MS });
  const remainingSec = useCountdown(isRunning ? getWpsEndTime(session) : 0);
  return { isRunning, remainingSec, result: session?.result, sync };
}
