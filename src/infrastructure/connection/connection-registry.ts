import type { RouterClient } from '../../data/router/client/router-client';
import { RouterConnection, type ConnectionDependencies } from './router-connection';

/** Holds one connection for each router, and renews them when the phone's situation changes. */
export class ConnectionRegistry {
  private readonly connections = new Map<string, RouterConnection>();

  constructor(private readonly dependencies: ConnectionDependencies) {
    const { lifecycle, network } = dependencies.platform;
    lifecycle.subscribe(() => this.connections.forEach(connection => connection.suspend()));
    network.subscribe(() =>
      this.connections.forEach(connection => this.handleNetworkChange(connection)),
    );
  }

  getConnection(routerId: string): RouterConnection {
    const connection =
      this.connections.get(routerId) ?? new RouterConnection(this.dependencies, routerId);
    this.connections.set(routerId, connection);
    return connection;
  }

  /** The one way to reach a saved router. */
  async runOperation<T>(
    routerId: string,
    operation: (client: RouterClient) => Promise<T>,
  ): Promise<T> {
    return this.getConnection(routerId).runOperation(operation);
  }

  removeConnection(routerId: string): void {
    this.connections.get(routerId)?.dispose();
    this.connections.delete(routerId);
  }

  private handleNetworkChange(connection: RouterConnection): void {
    // A lockout applies to the account, so it holds in every network.
    if (connection.state.getState().status === 'lockedOut') {
      return;
    }
    connection.reset();
    if (this.dependencies.platform.lifecycle.isForeground()) {
      void connection.checkReachable();
    }
  }
}
