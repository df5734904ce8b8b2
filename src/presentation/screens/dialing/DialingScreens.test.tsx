import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/render-app';
import { startTestApp } from '../../../../dev/testing/test-app';
import { saveCallthrough } from '../../../infrastructure/services/dialing/callthrough.service';

async function openMoreTab() {
  const context = await startTestApp();
  context.router.calls.clear();
  await renderApp(context.app);
  await screen.findByText('No calls yet');
  await pressControl('tab', 'More');
  return context;
}

async function submitNumber(number: string) {
  await pressButton(/^Dial a number/);
  await fillField('Phone number', number);
  await pressButton('Call');
}

test('names the cause of an invalid number', async () => {
  await openMoreTab();

  await submitNumber('0800 FLOWERS');

  expect(await screen.findByText(/without letters/)).toBeOnTheScreen();
});

test('opens the set-up when callthrough is not configured', async () => {
  await openMoreTab();
  await submitNumber('0221 4710140');

  await pressButton(/^Callthrough/);

  expect(await screen.findByLabelText('Access number')).toBeOnTheScreen();
});

test('does not offer callthrough for an emergency number', async () => {
  await openMoreTab();

  await submitNumber('112');

  expect(await screen.findByRole('button', { name: /^Callthrough/ })).toBeDisabled();
});

test('does not offer a home phone while offline', async () => {
  const { network } = await openMoreTab();
  network.moveTo('away');

  await submitNumber('0221 4710140');

  expect(
    await screen.findByRole('button', { name: /^Call from a home phone/, disabled: true }),
  ).toBeOnTheScreen();
});

test('keeps the landline number when the test call shows it', async () => {
  await openMoreTab();
  await pressButton(/^Callthrough/);
  await fillField('Access number', '030 23125901');
  await fillField('Callthrough PIN', '0815');
  await pressControl('radio', /^Unknown/);
  await pressButton('Save and test');
  await fillField('Number to call', '0171 3920042');
  await pressButton('Start test call');

  await pressButton('My landline number');
  await pressButton('Back');

  expect(await screen.findByText('They see your landline number')).toBeOnTheScreen();
});

test('removes callthrough after a confirmation', async () => {
  const { app, routerId } = await openMoreTab();
  await saveCallthrough(app, routerId, {
    accessNumber: '+493023125901',
    pin: '0815',
    showLandline: true,
  });
  await pressButton(/^Callthrough/);

  await pressButton('Remove callthrough');
  await screen.findByText('Remove callthrough?');
  await pressButton('Remove callthrough');

  expect(await screen.findByText('Not set up')).toBeOnTheScreen();
});

test('explains that no phone suits the dial helper', async () => {
  const { router } = await openMoreTab();
  router.dialing.portNames = [];
  await submitNumber('0221 4710140');

  await pressButton(/^Call from a home phone/);

  expect(await screen.findByText('No suitable phone')).toBeOnTheScreen();
});

test('stops the router from dialling', async () => {
  const { router } = await openMoreTab();
  await submitNumber('0221 4710140');
  await pressButton(/^Call from a home phone/);
  await pressButton('Dial now');

  await pressButton('Stop dialling');

  expect(await screen.findByText('Dialling stopped')).toBeOnTheScreen();
  expect(router.dialing.pendingCall).toBeUndefined();
});
