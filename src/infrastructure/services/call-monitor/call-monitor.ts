import { getCallHistoryStore } from '../../../data/store/call-history.store';
import { createCallMonitorStore } from '../../../data/store/call-monitor.store';
import { applyMonitorEvent, findActiveEntry } from '../../../domain/call-monitor/live-calls';
import type { MonitorEvent, MonitorStatus } from '../../../domain/call-monitor/monitor-event';
import { ignoreFailure } from '../../../domain/errors';
import { isDisconnected, type ConnectionState } from '../../../domain/routers/connection-state';
import { defineRouterSingleton, type AppContext } from '../../app-context';
import { callsQuery } from '../../queries/calls.query';
import { MonitorConnection } from './monitor-connection';
import { findVerifiedHost } from './monitor-host';

// The router can finish a call's list entry and its recording after the DISCONNECT line.
const FOLLOW_UP_SYNC_DELAY_MS = 5000;
// An outage of this length can have been a restart, which drops the socket without notice.
const MIN_RESTART_DURATION_MS = 10_000;

/** One router's live calls. It keeps the call history up to date with them. */
class CallMonitor {
  readonly state = createCallMonitorStore();
  private readonly connection: MonitorConnection;
  /** Empty while the monitor is stopped. */
  private subscriptions: (() => void)[] = [];
  private outageStartedAt: number | undefined;
  private followUpTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly app: AppContext,
    private readonly routerId: string,
  ) {
    const { sockets } = app.platform;
    this.connection = new MonitorConnection({
      sockets,
      findHost: () => findVerifiedHost(sockets, app.routers.getRouter(routerId)),
      onEvents: events => this.handleEvents(events),
      onStatus: status => this.handleStatus(status),
      onReconnect: () => void this.removeEndedCalls(),
    });
  }

  start(): void {
    const { platform, connections } = this.app;
    this.subscriptions = [
      platform.network.subscribe(() => {
        this.connection.disconnect();
        void this.reconnect();
      }),
      connections
        .getConnection(this.routerId)
        .state.subscribe(state => this.handleRouterState(state)),
    ];
    void this.reconnect();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    clearTimeout(this.followUpTimer);
    this.connection.disconnect();
  }

  /** Connects without waiting for the next retry. */
  async reconnect(): Promise<void> {
    if (this.subscriptions.length > 0) {
      await this.connection.connect();
    }
  }

  private handleRouterState(state: ConnectionState): void {
    if (isDisconnected(state)) {
      this.outageStartedAt ??= Date.now();
    } else if (this.outageStartedAt !== undefined) {
      const mayHaveRestarted = Date.now() - this.outageStartedAt >= MIN_RESTART_DURATION_MS;
      this.outageStartedAt = undefined;
      if (mayHaveRestarted || this.state.getState().status !== 'connected') {
        void this.reconnect();
      }
    }
  }

  /** Without a socket, the end of a ringing call would go unnoticed. */
  private handleStatus(status: MonitorStatus): void {
    this.state.setState(({ calls }) => ({
      status,
      calls: status === 'connected' ? calls : calls.filter(call => call.phase === 'connected'),
    }));
  }

  /** A chunk is one update, so a call that rings and ends within it never appears as ringing. */
  private handleEvents(events: MonitorEvent[]): void {
    this.state.setState(({ calls, feed }) =>
      events.reduce((state, event) => applyMonitorEvent(state, event, Date.now()), { calls, feed }),
    );
    if (events.some(({ type }) => type === 'connect' || type === 'disconnect')) {
      void this.syncCalls();
      clearTimeout(this.followUpTimer);
      this.followUpTimer = setTimeout(() => void this.syncCalls(), FOLLOW_UP_SYNC_DELAY_MS);
    }
  }

  private async removeEndedCalls(): Promise<void> {
    const earlierCalls = this.state.getState().calls;
    await this.syncCalls();
    const { entries } = getCallHistoryStore(this.app.storage, this.routerId).getState();
    this.state.setState(({ calls }) => ({
      calls: calls.filter(call => !earlierCalls.includes(call) || findActiveEntry(entries, call)),
    }));
  }

  /** A fetch in flight can predate the event, so another one follows it. */
  private async syncCalls(): Promise<void> {
    const { queryKey } = callsQuery.getOptions(this.app, this.routerId);
    if (this.app.queryClient.isFetching({ queryKey })) {
      await this.fetchCalls();
    }
    await this.fetchCalls();
  }

  /** A failure shows in the query's and the connection's state. */
  private async fetchCalls(): Promise<void> {
    if (this.subscriptions.length > 0) {
      await ignoreFailure(callsQuery.fetch(this.app, this.routerId));
    }
  }
}

export const getCallMonitor = defineRouterSingleton(
  (app, routerId) => new CallMonitor(app, routerId),
);
