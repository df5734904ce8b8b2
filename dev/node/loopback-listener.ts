import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** A server on loopback whose connections can be dropped. */
export class LoopbackListener {
  readonly sockets = new Set<Socket>();

  constructor(private readonly server: Server) {
    server.on('connection', socket => {
      this.sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => this.sockets.delete(socket));
    });
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  async start(port = 0): Promise<void> {
    await once(this.server.listen(port, LOOPBACK_HOST), 'listening');
  }

  dropConnections(): void {
    this.sockets.forEach(socket => socket.destroy());
  }

  async stop(): Promise<void> {
    const closing = new Promise(resolve => this.server.close(resolve));
    this.dropConnections();
    await closing;
  }
}
