import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/node/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-bundle.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  // A percentage would also count the cores that this process may not use.
  workers: availableParallelism(),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', timeout: 300_000 },
  ],
});
