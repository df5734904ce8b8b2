import type { FakeAgent } from '../../dev/fake-agent/fake-agent';
import type { Phone } from './phone';

/** Starts on the More tab, and ends on the new computer's screen. */
export async function addListedComputer(phone: Phone, deviceName: string): Promise<void> {
  await phone.pressButton(/Add computer/);
  await phone.pressButton(new RegExp(deviceName));
  await phone.pressButton('Save');
  await phone.getButton(/Set up remote control/).waitFor();
}

export async function enterPairingCode(phone: Phone, pairingCode: string): Promise<void> {
  await phone.getField('Pairing code').fill(pairingCode);
  await phone.pressButton('Trust and pair');
}

/** Launches the app, and ends on the screen of the paired Study PC. */
export async function openPairedComputer(phone: Phone, agent: FakeAgent): Promise<void> {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await addListedComputer(phone, 'Study PC');
  await phone.pressButton(/Set up remote control/);
  await enterPairingCode(phone, agent.pairingCode);
  await phone.getText('Windows · 192.168.178.30').waitFor();
}

export async function addCommand(phone: Phone, name: string, commandLine: string): Promise<void> {
  await phone.pressButton(/Add command/);
  await phone.getField('Name').fill(name);
  await phone.getField('Command').fill(commandLine);
  await phone.pressButton('Save');
}
