import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../../../../dev/testing/render-app';
import { startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { diversionsQuery } from '../../../infrastructure/queries/diversions.query';

const FIRST_RULE = /^All calls go to/;

async function openDiversions({ app, router }: TestApp) {
  router.calls.clear();
  await renderApp(app);
  await pressButton('Diversions');
}

test('shows a skeleton on the first load', async () => {
  const context = await startTestApp();
  context.router.faults.inject('GetDeflections', 'silence');

  await openDiversions(context);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  const context = await startTestApp();
  context.router.diversions.rules.length = 0;

  await openDiversions(context);

  expect(await screen.findByText('No diversions yet')).toBeOnTheScreen();
});

test.each([
  [401, 'Not available'],
  [606, 'Not allowed for this user'],
])('explains fault %i as "%s"', async (soapFault, expectedTitle) => {
  const context = await startTestApp();
  context.router.faults.inject('GetDeflections', { soapFault });

  await openDiversions(context);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('shows the cached rules read-only while offline', async () => {
  const context = await startTestApp();
  await diversionsQuery.fetch(context.app, context.routerId);
  context.network.moveTo('away');

  await openDiversions(context);

  expect(await screen.findByRole('switch', { name: FIRST_RULE, disabled: true })).toBeOnTheScreen();
});

test('shows the pending value before the router replies', async () => {
  const context = await startTestApp();
  context.router.faults.inject('SetDeflectionEnable', 'silence');
  await openDiversions(context);

  await pressControl('switch', FIRST_RULE);

  expect(await screen.findByRole('switch', { name: FIRST_RULE, checked: true })).toBeOnTheScreen();
});

test('restores the switch after a refused write', async () => {
  const context = await startTestApp();
  context.router.faults.inject('SetDeflectionEnable', { soapFault: 820 });
  await openDiversions(context);

  await pressControl('switch', FIRST_RULE);

  await screen.findByText(/The router refused this/);
  expect(await screen.findByRole('switch', { name: FIRST_RULE, checked: false })).toBeOnTheScreen();
});
