import type { Locator } from '@playwright/test';
import type { FakeRouter } from '../dev/fake-router/fake-router';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openSmartHome(phone: Phone): Promise<void> {
  await phone.launchWithRouter();
  await phone.openTab('Smart Home');
}

async function tapAtFraction(element: Locator, fraction: number): Promise<void> {
  const { width, height } = (await element.boundingBox())!;
  await element.click({ position: { x: width * fraction, y: height / 2 } });
}

function listSentTargets(router: FakeRouter) {
  return router.requests.findByName('sethkrtsoll').map(request => request.fields.get('param'));
}

test('two taps on + change a thermostat from 21 °C to 22 °C', async ({ phone, router }) => {
  await openSmartHome(phone);

  await phone.getButton('Make Living room warmer').dblclick();

  await expect(phone.getText('22 °C')).toBeVisible();
  await expect.poll(() => router.smartHome.getDevice('Living room').targetCode).toBe(44);
});

test('+ at 28 °C sends nothing, and off is a separate control', async ({ phone, page, router }) => {
  router.smartHome.getDevice('Living room').targetCode = 56;
  await openSmartHome(phone);

  await phone.getButton('Make Living room warmer').click({ force: true });
  await expect(phone.getButton('Make Living room warmer')).toBeDisabled();
  await expect(phone.getText('28 °C')).toBeVisible();
  await phone.pressButton('Heating mode of Living room');
  await page.getByRole('radio', { name: /^Off/ }).click();

  await expect.poll(() => listSentTargets(router)).toEqual(['253']);
});

test('a socket is switched on from its card', async ({ phone, page, router }) => {
  await openSmartHome(phone);

  await page.getByRole('switch', { name: 'Coffee machine' }).click();

  await expect.poll(() => router.smartHome.getDevice('Coffee machine').isOn).toBe(true);
  await expect(page.getByRole('switch', { name: 'Coffee machine' })).toBeChecked();
});

test('setting the level of a lamp also switches it on', async ({ phone, page, router }) => {
  await openSmartHome(phone);
  await page.getByRole('radio', { name: 'Lights' }).click();
  await expect(phone.getText('Washing machine')).toBeHidden();

  await tapAtFraction(page.getByRole('slider', { name: 'Brightness of Stair light' }), 0.33);

  await expect
    .poll(() => router.smartHome.getDevice('Stair light'))
    .toMatchObject({ isOn: true, levelPercent: 30 });
  await expect(phone.getText('On · 30 %')).toBeVisible();
});

test('a blind stops on its way down', async ({ phone, router }) => {
  router.smartHome.keepDevices('Bedroom blind');
  const blind = router.smartHome.getDevice('Bedroom blind');
  await openSmartHome(phone);
  await phone.pressButton('Close Bedroom blind');
  await expect.poll(() => blind.levelPercent).toBe(100);
  Object.assign(blind, { levelPercent: 63, travel: undefined });

  await phone.pressButton('Stop Bedroom blind');

  await expect(phone.getText('63 % closed')).toBeVisible();
});

test('a meter shows its export and both readings', async ({ phone, router }) => {
  router.smartHome.keepDevices('House meter');
  router.smartHome.getDevice('House meter').loadMilliwatts = -350_000;

  await openSmartHome(phone);

  await expect(phone.getText('Exporting 350 W')).toBeVisible();
  await expect(phone.getText('19,025.3 kWh')).toBeVisible();
  await expect(phone.getText('1,204.7 kWh')).toBeVisible();
});

test('a group’s target reaches the card of its member', async ({ phone, page }) => {
  await openSmartHome(phone);

  await phone.pressButton('Make Whole house warmer');

  await expect(page.getByText('21.5 °C', { exact: true })).toHaveCount(2);
});

test('the tariff and a favourite survive a relaunch', async ({ phone }) => {
  await openSmartHome(phone);
  await phone.pressButton(/^Washing machine,/);
  await phone.pressButton('Add to favourites');
  await phone.pressButton(/^Electricity price/);
  await phone.getField('Price in euros per kWh').fill('0,35');
  await phone.pressButton('Save');
  await phone.getText('€1.63').waitFor();

  await phone.launch();
  await phone.openTab('Smart Home');

  await expect(phone.getText('Favourites')).toBeVisible();
  await phone.pressButton(/^Washing machine,/);
  await expect(phone.getText('€1.63')).toBeVisible();
});

test('a touch on a chart shows its value, or that there is a gap', async ({ phone, page }) => {
  await openSmartHome(phone);
  await phone.pressButton(/^Washing machine,/);

  await page.getByRole('img', { name: /· 770\sWh$/ }).click();
  await tapAtFraction(page.getByRole('img', { name: 'Temperature, Last 24 hours' }), 0.37);

  await expect(phone.getText('· 770 Wh')).toBeVisible();
  await expect(phone.getText('· No reading')).toBeVisible();
});
