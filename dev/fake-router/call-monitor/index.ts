import type { FakeCallList } from '../call-list';
import type { RouterCore } from '../core/router-core';
import { KNOWN_PARTIES, UNKNOWN_NUMBERS } from '../sample-household';
import { FakeCallMonitor } from './fake-call-monitor';
import { MonitorServer } from './monitor-server';

export function installCallMonitor(core: RouterCore, calls: FakeCallList): FakeCallMonitor {
  const monitor = new FakeCallMonitor(new MonitorServer(core), calls);
  const { triggers } = core;
  triggers.set('Ring: a contact', () => monitor.startIncomingCall(KNOWN_PARTIES.anna));
  triggers.set('Ring: an unknown caller', () =>
    monitor.startIncomingCall({ number: UNKNOWN_NUMBERS.hamburg }),
  );
  triggers.set('Dial out', () => monitor.startOutgoingCall(KNOWN_PARTIES.grandma));
  triggers.set('Answer the call', () => monitor.answerCall());
  triggers.set('Hang up', () => monitor.hangUp());
  triggers.set('Disable the call monitor', () => monitor.server.setEnabled(false));
  triggers.set('Enable the call monitor', () => monitor.server.setEnabled(true));
  return monitor;
}
