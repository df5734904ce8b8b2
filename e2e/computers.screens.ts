import {
  addCommand,
  addListedComputer,
  enterPairingCode,
  openPairedComputer,
} from './support/computers';
import { test } from './support/screenshots';

const DISK_REPORT = [
  'Name  Used (GB)  Free (GB)',
  '----  ---------  ---------',
  'C        312.40     163.91',
  'D       1204.77     658.24',
].join('\r\n');

test('adding and pairing a computer', async ({ phone, home: { agent }, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await captureScreen('computers-empty');
  await phone.pressButton(/Add computer/);
  await phone.getText('Study PC').waitFor();
  await captureScreen('computers-picker');
  await phone.pressButton(/Enter details yourself/);
  await phone.pressButton('Save');
  await captureScreen('computers-form-errors');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await addListedComputer(phone, 'Media server');
  await captureScreen('computers-unpaired');
  await phone.pressButton('Back');
  await addListedComputer(phone, 'Study PC');
  agent.disconnect();
  await phone.pressButton(/Set up remote control/);
  await phone.getText(/Agent not reachable/).waitFor();
  await captureScreen('computers-pairing-search');
  agent.isReachable = true;
  await enterPairingCode(phone, '0000-0000-0000-0000-0000');
  await phone.getText(/rejected the pairing code/).waitFor();
  await captureScreen('computers-pairing-rejected');
  await enterPairingCode(phone, agent.pairingCode);
  await phone.pressButton('Edit computer');
  await captureScreen('computers-edit');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await captureScreen('computers-list');
});

test('controlling a computer', async ({ phone, home: { agent }, captureScreen }) => {
  agent.executor.shellResult = { output: DISK_REPORT };
  await openPairedComputer(phone, agent);
  await addCommand(phone, 'Start backup', 'schtasks /run /tn Backup');
  await addCommand(phone, 'Free disk space', 'powershell Get-PSDrive C,D');
  await phone.pressButton('Run Free disk space');
  await captureScreen('computers-command-confirmation');
  await phone.pressButton('Run now');
  await phone.getText('Exit code 0').waitFor();
  await captureScreen('computers-command-output');
  await phone.pressButton('Edit command');
  await captureScreen('computers-command-edit');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await captureScreen('computers-detail');
  await phone.pressButton('Shut down');
  await captureScreen('computers-shut-down');
  await phone.pressButton('Cancel');
  await phone.pressButton('Screenshot');
  await phone.getButton('Share').waitFor();
  await captureScreen('computers-screenshot');
  agent.executor.failingPrograms.set('powershell.exe', 'The handle is invalid');
  await phone.pressButton('Take a new screenshot');
  await phone.getText('No screenshot').waitFor();
  await captureScreen('computers-screenshot-failed');
});

test('agent states', async ({ phone, home: { agent, network }, captureScreen }) => {
  await openPairedComputer(phone, agent);
  agent.operatingSystem = 'macos';
  agent.allowsCommands = false;
  await phone.getText('Commands are turned off').waitFor();
  await captureScreen('computers-unsupported');
  network.moveTo('away');
  await phone.getText('Agent not reachable').waitFor();
  await captureScreen('computers-unreachable');
  await agent.changeCertificate();
  network.moveTo('home');
  await phone.getText('Fingerprint changed').waitFor();
  await captureScreen('computers-certificate-changed');
  await phone.pressButton('Check');
  await captureScreen('computers-pairing');
  await enterPairingCode(phone, agent.pairingCode);
  await phone.getText('Commands are turned off').waitFor();
  agent.rotateSecret();
  await phone.getText('Pairing code rejected').waitFor();
  await captureScreen('computers-secret-rejected');
});
