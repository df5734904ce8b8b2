import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getCallHistoryStore } from '../../data/store/call-history.store';
import type { CallEntry } from '../../domain/calls/call';
import { listVisibleCalls } from '../../domain/calls/call-history';
import { useApp, useRouterId } from './useApp';

/** The active router's stored calls, newest first. Undefined before its list was read once. */
export function useCalls(): CallEntry[] | undefined {
  const history = useStore(getCallHistoryStore(useApp().storage, useRouterId()));
  return useMemo(() => (history.isSynced ? listVisibleCalls(history) : undefined), [history]);
}
