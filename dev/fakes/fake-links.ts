import type { LinkSource } from '../../src/domain/platform/links';

export class FakeLinkSource implements LinkSource {
  /** Set it before the app renders, for a cold start by a link. */
  initialUrl: string | undefined;
  private readonly listeners: ((url: string) => void)[] = [];

  getInitialUrl(): Promise<string | undefined> {
    return Promise.resolve(this.initialUrl);
  }

  subscribe(onUrl: (url: string) => void): void {
    this.listeners.push(onUrl);
  }

  open(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
