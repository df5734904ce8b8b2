import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getCallHistoryStore } from '../../data/store/call-history.store';
import type { CallEntry } from '../../domain/calls/call';
import { listVisibleCalls } from '../../domain/calls/call-history';
import { NumberIndex } from '../../domain/phonebook/number-index';
import { useApp, useRouterId } from './useApp';
import { useRegion } from './useRegion';

/** The active router's stored calls, newest first. Undefined before its list was read once. */
export function useCalls(): CallEntry[] | undefined {
  const history = useStore(getCallHistoryStore(useApp().storage, useRouterId()));
  return useMemo(() => (history.isSynced ? listVisibleCalls(history) : undefined), [history]);
}

/** The stored calls from and to one number in any spelling, newest first. */
export function useCallsWithNumber(number: string): CallEntry[] {
  const calls = useCalls();
  const region = useRegion();
  return useMemo(
    () => new NumberIndex(calls ?? [], region).listMatches(number),
    [calls, region, number],
  );
}
