import { connectCallMonitor } from '../../../data/router/telephony/call-monitor.api';
import type { MonitorEvent, MonitorStatus } from '../../../domain/call-monitor/monitor-event';
import { ignoreFailure } from '../../../domain/errors';
import type { Socket, SocketFactory } from '../../../domain/platform/sockets';

const RETRY_BASE_DELAY_MS = 1000;
const RETRY_MAX_DELAY_MS = 30_000;
// The router sends nothing between calls, and the socket library ignores the keep-alive delay,
// so a dead socket cannot be told from an idle one.
const RENEWAL_INTERVAL_MS = 180_000;
// A restarting router refuses the port for a while. With backoff, this count spans 2 minutes.
const MAX_TRANSIENT_REFUSAL_COUNT = 7;

interface MonitorConnectionOptions {
  sockets: SocketFactory;
  /** Resolves to undefined when the router is not reachable. */
  findHost: () => Promise<string | undefined>;
  onEvents: (events: MonitorEvent[]) => void;
  onStatus: (status: MonitorStatus) => void;
  /** Called for each connection but the first, because events can have been lost before it. */
  onReconnect: () => void;
}

/** Keeps one socket to a router's call monitor open, from `connect` until `disconnect`. */
export class MonitorConnection {
  private socket: Socket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  /** Identifies the current attempt. The results of every other attempt are discarded. */
  private attemptId = 0;
  private retryCount = 0;
  private refusalCount = 0;
  private hasConnected = false;

  constructor(private readonly options: MonitorConnectionOptions) {}

  /** Connects now. An open socket delivers events until its replacement is connected. */
  connect(): Promise<void> {
    this.retryCount = 0;
    return this.attemptConnection();
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.attemptId += 1;
    this.replaceSocket(undefined, 'connecting');
  }

  private async attemptConnection(): Promise<void> {
    clearTimeout(this.timer);
    const attemptId = ++this.attemptId;
    const isCurrent = () => attemptId === this.attemptId;
    const host = await this.options.findHost();
    const socket = host && isCurrent() ? await this.openSocket(host, isCurrent) : undefined;

    if (!isCurrent()) {
      socket?.close();
    } else if (socket) {
      this.handleConnection(socket);
    } else if (host) {
      this.handleRefusal();
    } else {
      this.scheduleRetry('unreachable');
    }
  }

  private openSocket(host: string, isCurrent: () => boolean): Promise<Socket | undefined> {
    const { sockets, onEvents } = this.options;
    const onClose = () => isCurrent() && this.scheduleRetry('connecting');
    return ignoreFailure(connectCallMonitor(sockets, host, { onEvents, onClose }));
  }

  private handleConnection(socket: Socket): void {
    this.refusalCount = 0;
    // Only a renewal resets `retryCount`, so a peer that accepts and closes also meets the backoff.
    this.timer = setTimeout(() => void this.connect(), RENEWAL_INTERVAL_MS);
    this.replaceSocket(socket, 'connected');
    if (this.hasConnected) {
      this.options.onReconnect();
    }
    this.hasConnected = true;
  }

  private handleRefusal(): void {
    this.refusalCount += 1;
    const isTransient = this.hasConnected && this.refusalCount <= MAX_TRANSIENT_REFUSAL_COUNT;
    this.scheduleRetry(isTransient ? 'connecting' : 'portClosed');
  }

  private scheduleRetry(status: MonitorStatus): void {
    const delayMs = Math.min(RETRY_BASE_DELAY_MS * 2 ** this.retryCount, RETRY_MAX_DELAY_MS);
    clearTimeout(this.timer);
    this.attemptId += 1;
    this.retryCount += 1;
    this.timer = setTimeout(() => void this.attemptConnection(), delayMs);
    this.replaceSocket(undefined, status);
  }

  private replaceSocket(socket: Socket | undefined, status: MonitorStatus): void {
    this.socket?.close();
    this.socket = socket;
    this.options.onStatus(status);
  }
}
