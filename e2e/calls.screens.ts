import { test } from './support/screenshots';

test('call list', async ({ phone, page, router, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.getText('040 66969123').waitFor();
  await captureScreen('calls');
  await phone.swipeLeft(page.getByLabel(/^Dental practice, Outgoing/).first());
  await captureScreen('calls-swipe');
  await phone.pressButton('Search');
  await phone.getField('Name or number').fill('nobody');
  await captureScreen('calls-no-match');
  await phone.pressButton('Close search');
  await phone.pressButton('More actions');
  await captureScreen('calls-menu');
  router.secondFactor.isRequired = true;
  await phone.pressButton('Clear call list');
  await captureScreen('calls-clear');
  await phone.pressButton('Clear call list');
  await phone.getText('Confirm on your router').waitFor();
  await captureScreen('connection-second-factor');
  router.secondFactor.pressButton();
  await phone.getText('No calls yet').waitFor();
  await captureScreen('calls-empty');
});

test('call list without data', async ({ phone, router, captureScreen }) => {
  router.faults.inject('GetCallList', 'silence');
  await phone.launchWithRouter();
  await captureScreen('calls-loading');
  router.faults.clear();
  router.accounts.owner.rights = ['NAS'];
  await phone.launch();
  await phone.getText('Not allowed for this user').waitFor();
  await captureScreen('calls-missing-right');
});

test('connection states', async ({ phone, home, router, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.getText('040 66969123').waitFor();
  home.network.moveTo('away');
  await phone.getText('Router not reachable').waitFor();
  await captureScreen('connection-offline');
  await router.changeCertificate();
  home.network.moveTo('home');
  await phone.getButton('Stay disconnected').waitFor();
  await captureScreen('connection-certificate');
  router.accounts.owner.password = 'changed';
  await phone.pressButton('Trust the new certificate');
  await phone.getText('Password rejected').waitFor();
  await captureScreen('connection-password-rejected');
  router.accounts.lockLogins(30);
  await phone.pressButton('Sign in');
  await phone.getField('Password').fill('changed');
  await phone.pressButton('Sign in');
  await phone.getText('Too many login attempts').waitFor();
  await captureScreen('connection-locked-out');
});
