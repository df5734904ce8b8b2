import { KNOWN_PARTIES, UNKNOWN_NUMBERS } from '../dev/fake-router/sample-household';
import { launchWithMonitor } from './support/call-monitor';
import { test } from './support/screenshots';

test('live calls', async ({ phone, router, captureScreen }) => {
  const { callMonitor } = router;
  await launchWithMonitor(phone, router);
  callMonitor.startIncomingCall(KNOWN_PARTIES.bakery);
  callMonitor.startIncomingCall({ number: UNKNOWN_NUMBERS.hamburg });
  await phone.getButton(/^Ringing at home 040/).waitFor();
  await captureScreen('call-monitor-banners');
  callMonitor.hangUp();
  callMonitor.hangUp();
  await phone.pressButton('Live calls');
  callMonitor.answerCall(callMonitor.startIncomingCall(KNOWN_PARTIES.anna));
  await phone.getText('Talking · Kitchen').waitFor();
  await captureScreen('call-monitor');
});

test('call monitor states', async ({ phone, home, router, captureScreen }) => {
  await phone.launch('ios');
  await phone.addRouter({ hasRemoteAccess: true });
  await phone.pressButton('Live calls');
  await phone.getText('Waiting for calls').waitFor();
  await captureScreen('call-monitor-idle-ios');
  home.network.moveTo('away');
  await phone.getText('Only at home or over VPN').waitFor();
  await captureScreen('call-monitor-away');
  router.callMonitor.server.setEnabled(false);
  home.network.moveTo('home');
  await phone.launch();
  await phone.pressButton('Live calls');
  await phone.pressButton('Check again');
  await phone.getText('still off').waitFor();
  await captureScreen('call-monitor-setup');
});
