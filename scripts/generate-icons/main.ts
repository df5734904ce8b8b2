import { writeFile } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { getLaunchOptions } from '../../dev/node/chromium';
import { APP_MARK } from '../../src/presentation/constants/app-mark';
import { runScript } from '../run-script';
import { renderSvg, renderVectorDrawable, type SvgOptions } from './render-mark';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Boxline/Images.xcassets';
const LEGACY_SIZE_BY_DENSITY = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const LAUNCH_MARK_POINTS = 96;
const PNG_COLOR_TYPE_RGB = 2;
const WHITE = '#FFFFFF';

async function renderPng(page: Page, sizePx: number, options: SvgOptions = {}): Promise<Buffer> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<body style="margin: 0">${renderSvg(options)}</body>`);
  return page.screenshot({ omitBackground: true });
}

async function writeAndroidIcons(page: Page): Promise<void> {
  await writeFile(
    `${ANDROID_DIRECTORY}/drawable/ic_launcher_foreground.xml`,
    renderVectorDrawable({ sizeDp: 108, margin: 21 }),
  );
  await writeFile(
    `${ANDROID_DIRECTORY}/drawable/ic_notification.xml`,
    renderVectorDrawable({ sizeDp: 24, margin: -12, strokeColor: WHITE }),
  );
  for (const [density, sizePx] of Object.entries(LEGACY_SIZE_BY_DENSITY)) {
    await writeFile(
      `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      await renderPng(page, sizePx, { margin: 6, cornerRadius: APP_MARK.cornerRadius }),
    );
    await writeFile(
      `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_round.png`,
      await renderPng(page, sizePx, { margin: 3, cornerRadius: APP_MARK.size / 2 }),
    );
  }
}

async function writeIosIcons(page: Page): Promise<void> {
  const iconDirectory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  // The App Store rejects a primary icon that has an alpha channel.
  await writeFile(
    `${iconDirectory}/light.png`,
    PNG.sync.write(PNG.sync.read(await renderPng(page, 1024)), { colorType: PNG_COLOR_TYPE_RGB }),
  );
  await writeFile(`${iconDirectory}/dark.png`, await renderPng(page, 1024, { background: 'none' }));
  await writeFile(
    `${iconDirectory}/tinted.png`,
    await renderPng(page, 1024, { background: '#000000', strokeColor: WHITE }),
  );
  for (const scale of [2, 3]) {
    await writeFile(
      `${IOS_DIRECTORY}/LaunchMark.imageset/mark@${scale}x.png`,
      await renderPng(page, LAUNCH_MARK_POINTS * scale, { cornerRadius: APP_MARK.cornerRadius }),
    );
  }
}

runScript(async () => {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    await writeAndroidIcons(page);
    await writeIosIcons(page);
  } finally {
    await browser.close();
  }
});
