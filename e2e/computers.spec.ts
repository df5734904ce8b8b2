import {
  addCommand,
  addListedComputer,
  enterPairingCode,
  openPairedComputer,
} from './support/computers';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function confirmAction(phone: Phone, label: string): Promise<void> {
  await phone.pressButton(label);
  await phone.pressButton(`${label} now`);
}

test('adds a computer by hand, edits it and deletes it', async ({ phone }) => {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await phone.pressButton(/Add computer/);
  await phone.pressButton(/Enter details yourself/);
  await phone.getField('Name').fill('Workshop');
  await phone.getField('MAC address').pressSequentially('3c-7c-3f-1a-2b');
  await phone.pressButton('Save');
  await expect(phone.getText(/Enter 12 characters/)).toBeVisible();

  await phone.getField('MAC address').fill('3c7c3f1a2b4d');
  await phone.pressButton('Save');
  await phone.pressButton('Edit computer');
  await expect(phone.getField('MAC address')).toHaveValue('3C:7C:3F:1A:2B:4D');
  await phone.getField('Name').fill('Garage');
  await phone.pressButton('Save');
  await expect(phone.getText('Garage')).toBeVisible();

  await phone.launch();
  await phone.openTab('More');
  await phone.pressButton(/^Garage/);
  await phone.pressButton('Edit computer');
  await phone.getField('Name').fill('Unsaved name');
  await phone.pressButton('Delete computer');
  await phone.pressButton('Delete');
  await expect(phone.getText('Wake it, lock it or shut it down from here')).toBeVisible();
});

test('wakes a listed computer and shows when it is online', async ({ phone, router }) => {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await addListedComputer(phone, 'Media server');
  await phone.pressButton('Back');

  await phone.pressButton('Wake Media server');

  await expect(phone.getText('Media server is online')).toBeVisible();
  await expect(phone.getButton('Media server Online')).toBeVisible();
  expect(router.hosts.wakeRequests).toEqual(['02:1A:2B:3C:00:1F']);
});

test('pairs with an agent that starts late, after one wrong code', async ({ phone, home }) => {
  home.agent.disconnect();
  await phone.launchWithRouter();
  await phone.openTab('More');
  await addListedComputer(phone, 'Study PC');
  await phone.pressButton(/Set up remote control/);
  await expect(phone.getText(/Agent not reachable/)).toBeVisible();

  home.agent.isReachable = true;
  await expect(phone.getText(home.agent.fingerprint.slice(0, 47))).toBeVisible();
  await enterPairingCode(phone, '0000-0000-0000-0000-0000');
  await expect(phone.getText(/rejected the pairing code/)).toBeVisible();
  await enterPairingCode(phone, '7k2m 9qxd 4htb w6rc 1zpo');

  await expect(phone.getButton('Lock')).toBeEnabled();
});

test('runs each action, and none that was cancelled', async ({ phone, home: { agent } }) => {
  await openPairedComputer(phone, agent);

  await phone.pressButton('Shut down');
  await phone.pressButton('Cancel');
  await phone.pressButton('Lock');
  await confirmAction(phone, 'Log off');
  await confirmAction(phone, 'Sleep');
  await confirmAction(phone, 'Hibernate');
  await confirmAction(phone, 'Restart');
  await confirmAction(phone, 'Shut down');

  await expect(phone.getText('Study PC is shutting down')).toBeVisible();
  expect(agent.executor.commands).toEqual([
    ['rundll32.exe', 'user32.dll,LockWorkStation'],
    ['shutdown.exe', '/l'],
    expect.arrayContaining([expect.stringContaining("SetSuspendState('Suspend'")]),
    ['shutdown.exe', '/h'],
    ['shutdown.exe', '/r', '/t', '0'],
    ['shutdown.exe', '/s', '/t', '0'],
  ]);
});

test('shows, zooms and shares a screenshot', async ({ phone, page, home: { agent } }) => {
  await openPairedComputer(phone, agent);
  const image = page.getByLabel('Screen of Study PC');

  await phone.pressButton('Screenshot');
  await expect(image.locator('img')).toHaveJSProperty('naturalWidth', 1280);
  await image.dblclick();
  await expect.poll(async () => (await image.boundingBox())?.width).toBe(1170);
  await phone.pressButton('Share');

  await expect
    .poll(() => phone.listActivities('share'))
    .toEqual([expect.stringMatching(/screenshot-[\d-]+\.png$/)]);
});

test('saves, runs, edits and deletes a custom command', async ({ phone, home: { agent } }) => {
  agent.executor.shellResult = { output: 'Drive E: not found\r\n', exitCode: 2 };
  await openPairedComputer(phone, agent);
  await addCommand(phone, 'Backup', 'backup "Fotos & Töne" E:');

  await phone.pressButton('Run Backup');
  await phone.pressButton('Run now');
  await expect(phone.getText('Drive E: not found')).toBeVisible();
  await expect(phone.getText('Exit code 2')).toBeVisible();

  await phone.pressButton('Edit command');
  await phone.getField('Command').fill('backup F:');
  await phone.pressButton('Save');
  await confirmAction(phone, 'Run');
  await expect
    .poll(() => agent.executor.commands)
    .toEqual(['chcp 65001 >nul & backup "Fotos & Töne" E:', 'chcp 65001 >nul & backup F:']);

  await phone.pressButton('Edit command');
  await phone.pressButton('Delete command');
  await phone.pressButton('Delete');
  await expect(phone.getText('Start a backup or any other program')).toBeVisible();
});

test('executes nothing with an outdated secret, until paired again', async ({ phone, home }) => {
  await openPairedComputer(phone, home.agent);
  await phone.pressButton('Shut down');
  home.agent.rotateSecret();

  await phone.pressButton('Shut down now');

  await expect(phone.getText(/The agent rejected the pairing code/)).toBeVisible();
  await phone.pressButton('Pair');
  await enterPairingCode(phone, home.agent.pairingCode);
  await expect(phone.getButton('Shut down')).toBeEnabled();
  expect(home.agent.executor.commands).toEqual([]);
});

test('executes nothing after a certificate change, until paired again', async ({ phone, home }) => {
  await openPairedComputer(phone, home.agent);
  await phone.pressButton('Shut down');
  await home.agent.changeCertificate();

  await phone.pressButton('Shut down now');

  await expect(phone.getText(/fingerprint changed, so nothing was sent/)).toBeVisible();
  await phone.pressButton('Check');
  await enterPairingCode(phone, home.agent.pairingCode);
  await expect(phone.getButton('Shut down')).toBeEnabled();
  expect(home.agent.executor.commands).toEqual([]);
});

test('a double tap on Save adds the computer once', async ({ phone }) => {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await phone.pressButton(/Add computer/);
  await phone.pressButton(/Study PC/);

  await phone.getButton('Save').dblclick();

  await expect(phone.getButton(/Set up remote control/)).toBeVisible();
});
