import { createStore } from 'zustand/vanilla';
import { NO_LIVE_CALLS, type LiveCalls } from '../../domain/call-monitor/live-calls';
import type { MonitorStatus } from '../../domain/call-monitor/monitor-event';

interface CallMonitorState extends LiveCalls {
  status: MonitorStatus;
}

export function createCallMonitorStore() {
  return createStore<CallMonitorState>(() => ({ ...NO_LIVE_CALLS, status: 'connecting' }));
}
