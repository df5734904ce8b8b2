import { SAMPLE_LOGIN } from '../dev/sample-login';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function signIn(phone: Phone, password: string) {
  await phone.pressButton('Trust this router');
  await expect(phone.getField('User name')).toHaveValue(SAMPLE_LOGIN.username);
  await phone.getField('Password').fill(password);
  await phone.pressButton('Sign in');
}

async function finishWizard(phone: Phone) {
  await signIn(phone, SAMPLE_LOGIN.password);
  await phone.pressButton('Continue');
  await phone.pressButton('Finish');
}

test('the wizard leads from a fresh install to the call list', async ({ phone }) => {
  await phone.launch();

  await phone.pressButton(/FRITZ!Box 7590/);
  await finishWizard(phone);

  await expect(phone.getText('Dental practice')).toBeVisible();
});

test('a wrong password shows "Login failed" and saves nothing', async ({ phone, page }) => {
  await phone.launch();

  await phone.pressButton('Connect');
  await signIn(phone, 'wrong');

  await expect(phone.getText('Login failed')).toBeVisible();
  expect(
    await page.evaluate(() =>
      Object.keys(localStorage).filter(key => /^(storage|keychain):/.test(key)),
    ),
  ).toEqual([]);
});

test('a pasted URL leads to the prefilled remote address', async ({ phone }) => {
  await phone.launch();

  await phone.getField('Router address').fill('  https://Fritz.Box:443/ ');
  await phone.pressButton('Connect');
  await signIn(phone, SAMPLE_LOGIN.password);

  await expect(phone.getField('Remote address')).toHaveValue('lindenweg.myfritz.example');
});

test('a router added from the switcher shows only its own calls', async ({ phone, home }) => {
  home.thirdRouter.calls.clear();
  await phone.launchWithRouter();

  await phone.pressButton(/Switch router/);
  await phone.pressButton('Add router');
  await phone.getField('Router address').fill('192.168.178.3');
  await phone.pressButton('Connect');
  await finishWizard(phone);

  await expect(phone.getText('No calls yet')).toBeVisible();
});

test('the switcher counts the unreturned calls of another router', async ({
  phone,
  page,
  router,
}) => {
  router.calls.clear();
  router.calls.add({ type: 'missed', name: 'Plumber', number: '03023125177' });
  await phone.launchWithRouter();
  await phone.getText('Plumber').waitFor();
  await phone.addRouter({ name: 'Parents', host: '192.168.178.2' });

  await phone.pressButton(/Switch router/);

  await expect(page.getByRole('radio', { name: /^Home/ })).toContainText('1 missed');
});

test('the app opens with the default router', async ({ phone }) => {
  await phone.launchWithRouter();
  await phone.addRouter({ name: 'Parents', host: '192.168.178.2' });

  await phone.pressButton(/Switch router/);
  await phone.pressButton('Actions for Parents');
  await phone.pressButton('Set as default');
  await phone.launch();

  await expect(phone.getButton('Switch router, now Parents')).toBeVisible();
});

test('deleting the last router returns to the wizard', async ({ phone }) => {
  await phone.launchWithRouter();

  await phone.pressButton(/Switch router/);
  await phone.pressButton('Actions for Home');
  await phone.pressButton('Delete router');
  await phone.pressButton('Delete router');

  await expect(phone.getText('Welcome to Boxline')).toBeVisible();
});

test('the control panel adds the sample router to the framed app', async ({ page, preview }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto(preview.url);

  await page.getByRole('button', { name: 'Add the sample router' }).click();

  await expect(page.frameLocator('iframe').getByText('Dental practice').first()).toBeVisible();
});

test('the address field stays in view above its error on a small phone', async ({
  phone,
  page,
  home,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  home.network.moveTo('away');
  await phone.launch();
  await phone.getText('No router found').waitFor();

  await phone.pressButton('Connect');
  await phone.getText('Router not reachable').waitFor();

  await expect(phone.getField('Router address')).toBeInViewport({ ratio: 1 });
});
