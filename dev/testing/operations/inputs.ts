import type { Fax } from '../../../src/domain/fax/fax';
import { getFaxSffPath } from '../../../src/domain/fax/fax';
import { NEW_PROFILE_SETTINGS } from '../../../src/domain/parental-control/profile';
import { familyDevicesQuery } from '../../../src/infrastructure/queries/family-devices.query';
import { phonebookQuery } from '../../../src/infrastructure/queries/phonebook.query';
import { voicemailQuery } from '../../../src/infrastructure/queries/voicemail.query';
import { setDeviceBlocked } from '../../../src/infrastructure/services/parental-control/device-access.service';
import { OWN_NUMBERS } from '../../fake-router/sample-household';
import type { TestApp } from '../test-app';
import { reloadQuery } from './operation';

let serialNumber = 1000;

/** A write may have taken effect in an earlier run, so each run needs a value of its own. */
export function createUniqueText(prefix: string): string {
  serialNumber += 1;
  return `${prefix}${serialNumber}`;
}

export async function receiveVoicemail(context: TestApp) {
  const number = createUniqueText('0302312');
  context.router.voicemail.addMessage({ number, durationSec: 1 });
  const { messages } = await reloadQuery(context, voicemailQuery);
  return messages.find(message => message.number === number)!;
}

export async function loadContact(context: TestApp) {
  const [phonebook] = await reloadQuery(context, phonebookQuery);
  return { phonebook: phonebook!, contact: phonebook!.entries[0]! };
}

export function createContactValues() {
  const numbers = [{ number: createUniqueText('0302312'), type: 'home' as const }];
  return { name: createUniqueText('Contact '), numbers, isVip: false };
}

/** Returns a fax whose upload file is stored. Composing one would not involve the router. */
export async function storeOutgoingFax({ platform, router, routerId }: TestApp): Promise<Fax> {
  const fax: Fax = {
    id: createUniqueText('fax-'),
    routerId,
    direction: 'out',
    number: '03023125199',
    ownNumber: OWN_NUMBERS.fax,
    pages: 1,
    status: 'queued',
    date: '2027-01-08T12:00:00',
    isRead: true,
  };
  await platform.files.write(getFaxSffPath(fax), Buffer.from('Sfff'));
  // Ends the transmission of an earlier run.
  while (router.fax.line.isBusy) {
    router.fax.line.readStatus();
  }
  return fax;
}

export function createProfileSettings() {
  return { ...NEW_PROFILE_SETTINGS, name: createUniqueText('Profile ') };
}

export async function loadDevice(context: TestApp) {
  const devices = await reloadQuery(context, familyDevicesQuery);
  return devices.find(({ name }) => name === 'Mia’s tablet')!;
}

export async function loadUnblockedDevice(context: TestApp) {
  const device = await loadDevice(context);
  await setDeviceBlocked(context.app, context.routerId, { device, isBlocked: false });
  return device;
}
