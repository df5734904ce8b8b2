import { FakeNetwork } from '../fake-network';
import snapshot from './storage-v1.json';
import { createPhone, launchApp } from './test-app';

/** The router in the snapshot that has data of every feature. */
export const SNAPSHOT_ROUTER_ID = 'home';

/** What release 1 leaves on a phone. Never edit a record in it: add a migration instead. */
export const SNAPSHOT_RECORDS: Record<string, { version: number; data: unknown }> =
  snapshot.records;

/** Launches the app on a phone that holds the snapshot, and that reaches no router. */
export function launchWithSnapshot() {
  const phone = createPhone(new FakeNetwork());
  for (const [key, record] of Object.entries(snapshot.records)) {
    phone.openMap('storage').set(key, JSON.stringify(record));
  }
  for (const [key, secret] of Object.entries(snapshot.keychain)) {
    phone.openMap('keychain').set(key, secret);
  }
  snapshot.files.forEach(path => phone.files.contents.set(path, new Uint8Array()));
  return launchApp(phone);
}
