import type {
  PushChannel,
  PushListener,
  PushMessage,
} from '../../src/domain/notifications/push-channel';

/** Emits messages on demand, without a router. */
export class FakePushChannel implements PushChannel {
  private isRegistered = false;
  private listener: PushListener | undefined;

  register(): Promise<void> {
    this.isRegistered = true;
    return Promise.resolve();
  }

  onMessage(listener: PushListener): void {
    this.listener = listener;
  }

  async emit(message: PushMessage): Promise<void> {
    if (this.isRegistered) {
      await this.listener?.(message);
    }
  }
}
