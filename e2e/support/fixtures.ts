import { test as base, expect } from '@playwright/test';
import type { FakeRouter } from '../../dev/fake-router/fake-router';
import { serveBuiltPreview } from '../../dev/server/built-preview';
import { startFakeHome, type FakeHome } from '../../dev/server/fake-home';
import { Phone } from './phone';

/** Each test has its own fake home, which it controls directly, and its own browser storage. */
export const test = base.extend<{
  preview: { home: FakeHome; url: string };
  home: FakeHome;
  router: FakeRouter;
  phone: Phone;
}>({
  async preview({ page }, provide) {
    const home = await startFakeHome({ sampleTime: Date.now(), identities: [] });
    const server = await serveBuiltPreview(home);
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide({ home, url: server.url });
    expect.soft(pageErrors).toEqual([]);
    await server.stop();
  },
  home: ({ preview }, provide) => provide(preview.home),
  router: ({ home }, provide) => provide(home.router),
  phone: ({ page, preview }, provide) => provide(new Phone(page, preview.url)),
});

export { expect };
