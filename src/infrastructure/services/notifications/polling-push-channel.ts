import { hashKey, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { ignoreFailure } from '../../../domain/errors';
import type { PushChannel, PushListener } from '../../../domain/notifications/push-channel';
import { defineSingleton, type AppContext } from '../../app-context';
import { callsQuery } from '../../queries/calls.query';
import { deliverNewEvents, deliverProblem } from './message-delivery';

/** A router cannot push, so the messages come from the syncs of its call list. */
class PollingPushChannel implements PushChannel {
  private listener: PushListener = () => Promise.reject(new Error('Push channel has no listener'));

  constructor(private readonly app: AppContext) {}

  /** Follows every sync, also those of a screen and of the call monitor. */
  register(): Promise<void> {
    this.app.queryClient.getQueryCache().subscribe(event => {
      const routerId = this.findSyncedRouterId(event);
      if (routerId) {
        // The next sync repeats a failed delivery.
        void ignoreFailure(deliverNewEvents(this.app, routerId, this.listener));
      }
    });
    return Promise.resolve();
  }

  onMessage(listener: PushListener): void {
    this.listener = listener;
  }

  /** Syncs one router, and settles after its messages are delivered. Rejects if the sync fails. */
  async pollRouter(routerId: string): Promise<void> {
    const { state } = this.app.connections.getConnection(routerId);
    try {
      await callsQuery.fetch(this.app, routerId);
    } catch (error) {
      const { status } = state.getState();
      if (status === 'certificateChanged' || status === 'passwordRejected') {
        await deliverProblem(this.app, routerId, status, this.listener);
      }
      throw error;
    }
    await deliverNewEvents(this.app, routerId, this.listener);
  }

  private findSyncedRouterId(event: QueryCacheNotifyEvent): string | undefined {
    if (event.type !== 'updated' || event.action.type !== 'success') {
      return undefined;
    }
    return this.app.routers.getState().find(({ id }) => {
      const { queryKey } = callsQuery.getOptions(this.app, id);
      return hashKey(queryKey) === event.query.queryHash;
    })?.id;
  }
}

export const getPollingPushChannel = defineSingleton(app => new PollingPushChannel(app));
