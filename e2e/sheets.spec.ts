import { expect, test } from './support/fixtures';

for (const { change, size } of [
  { change: 'a split screen', size: { width: 390, height: 500 } },
  { change: 'a rotation', size: { width: 844, height: 430 } },
]) {
  test(`an open sheet stays in view after ${change}`, async ({ phone, page }) => {
    await phone.launchWithRouter();
    await phone.pressButton('More actions');
    await phone.getButton('Clear call list').hover();

    await page.setViewportSize(size);

    await expect(phone.getButton('Clear call list')).toBeInViewport({ ratio: 1 });
  });
}
