import net, { type Socket } from 'node:net';
import { LoopbackListener } from '../../node/loopback-listener';
import type { RouterCore } from '../core/router-core';

const CALL_MONITOR_PORT = 1012;

/** The plaintext, write-only TCP server. Remote access does not reach it. */
export class MonitorServer {
  /** The number of further connections to refuse. */
  remainingRefusalCount = 0;
  /** Every connection attempt, whether it was accepted or not. */
  attemptCount = 0;
  private isEnabled = true;
  private readonly listener = new LoopbackListener(net.createServer({ noDelay: true }));
  private readonly silentSockets = new WeakSet<Socket>();

  constructor(private readonly core: RouterCore) {
    // It listens before the router's TLS servers do, whose start `startFakeRouter` awaits.
    void this.listener.start();
    core.listeners.set('callMonitor', this.listener);
    core.network.addEndpoint({
      hosts: core.options.localHosts,
      port: CALL_MONITOR_PORT,
      scope: 'home',
      getLoopbackPort: () => (this.admitConnection() ? this.listener.port : undefined),
    });
  }

  get clientCount(): number {
    return this.listClients().length;
  }

  /** Does what dialling `#96*5*` or `#96*4*` does. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (!isEnabled) {
      this.listener.dropConnections();
    }
  }

  /** The open sockets receive nothing more and are not closed, as after a power cut. */
  silenceClients(): void {
    this.listener.sockets.forEach(socket => this.silentSockets.add(socket));
  }

  /** Sends `text` as one chunk. */
  sendText(text: string): void {
    this.listClients().forEach(socket => socket.write(text));
  }

  private listClients(): Socket[] {
    return [...this.listener.sockets].filter(socket => !this.silentSockets.has(socket));
  }

  private admitConnection(): boolean {
    this.attemptCount += 1;
    if (this.remainingRefusalCount > 0) {
      this.remainingRefusalCount -= 1;
      return false;
    }
    return this.isEnabled && this.core.isRunning;
  }
}
