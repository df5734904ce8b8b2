import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Settings } from '../../src/domain/settings';
import { expect, test as base } from './fixtures';

const SETTLE_TIME_MS = 250;
const STANDARD_SIZE = { width: 390, height: 844 };

const VARIANTS = [
  {
    name: 'dark',
    size: STANDARD_SIZE,
    settings: { theme: 'dark', language: 'en' },
    checksAccessibility: true,
  },
  {
    name: 'german',
    size: { width: 360, height: 640 },
    settings: { theme: 'light', language: 'de' },
    checksAccessibility: false,
  },
  {
    name: 'light',
    size: STANDARD_SIZE,
    settings: { theme: 'system', language: 'system' },
    checksAccessibility: true,
  },
] as const;

// These rules concern keyboards and web pages, not a phone's screen reader.
const WEB_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

function applySettings(page: Page, settings: Partial<Settings>): Promise<void> {
  return page.evaluate(
    async changes =>
      (await window.preview).app.preferences.update(current => ({ ...current, ...changes })),
    settings,
  );
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
  );
}

/** `captureScreen` saves the current screen in each variant, and checks its accessibility. */
export const test = base.extend<{ captureScreen: (screenName: string) => Promise<void> }>({
  captureScreen: ({ page }, provide) =>
    provide(async screenName => {
      for (const { name, size, settings, checksAccessibility } of VARIANTS) {
        await page.setViewportSize(size);
        await applySettings(page, settings);
        await page.waitForTimeout(SETTLE_TIME_MS);
        await page.screenshot({ path: `screenshots/${name}/${screenName}.png` });
        if (checksAccessibility) {
          expect
            .soft(await listAccessibilityViolations(page), `${screenName}, ${name}`)
            .toEqual([]);
        }
      }
    }),
});
