import { z } from 'zod';

export const WPS_DURATION_SEC = 120;

// Right after the start, the router can still report the status of the previous attempt.
const STARTUP_DURATION_MS = 3000;
const RESULT_RETENTION_MS = 10 * 60_000;

/** `ended` means that WPS is no longer running and the router names no reason. */
const wpsResultSchema = z.enum(['success', 'timeout', 'aborted', 'failed', 'disabled', 'ended']);

export const wpsSessionSchema = z.object({
  /** Unix time in milliseconds. */
  startedAt: z.number(),
  result: wpsResultSchema.optional(),
});

export type WpsResult = z.infer<typeof wpsResultSchema>;
export type WpsStatus = WpsResult | 'active';
export type WpsSession = z.infer<typeof wpsSessionSchema>;

export function getWpsEndTime({ startedAt }: WpsSession): number {
  return startedAt + WPS_DURATION_SEC * 1000;
}

export function isWpsSessionExpired(session: WpsSession, nowMs: number): boolean {
  return nowMs > getWpsEndTime(session) + RESULT_RETENTION_MS;
}

/** Applies a status that was requested at `requestedAt`. The first result is final. */
export function applyWpsStatus(
  session: WpsSession,
  status: WpsStatus,
  requestedAt: number,
): WpsSession {
  const isStartingUp = requestedAt < session.startedAt + STARTUP_DURATION_MS;
  return status === 'active' || isStartingUp || session.result
    ? session
    : { ...session, result: status };
}
