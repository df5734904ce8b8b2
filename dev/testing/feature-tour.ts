import { getAudioOutputStore } from '../../src/data/store/audio-output.store';
import { getCallHistoryStore } from '../../src/data/store/call-history.store';
import { getCallthroughStore } from '../../src/data/store/callthrough.store';
import { getComputersStore } from '../../src/data/store/computers.store';
import { getTariffStore } from '../../src/data/store/smart-home.store';
import { setCallHidden } from '../../src/infrastructure/queries/calls.query';
import { toggleFavoriteDevice } from '../../src/infrastructure/queries/smart-devices.query';
import { startWps } from '../../src/infrastructure/queries/wps.query';
import { updateSettings } from '../../src/infrastructure/services/app/settings.service';
import {
  captureScreenshot,
  pairAgent,
  runSystemAction,
} from '../../src/infrastructure/services/computers/agent.service';
import { runCommand } from '../../src/infrastructure/services/computers/command-runs.service';
import {
  addCommand,
  addComputer,
} from '../../src/infrastructure/services/computers/computers.service';
import { saveCallthrough } from '../../src/infrastructure/services/dialing/callthrough.service';
import {
  placeCallthroughCall,
  placeDirectCall,
} from '../../src/infrastructure/services/dialing/dialing.service';
import { setDeviceIcon } from '../../src/infrastructure/services/network/device-icons.service';
import { identifyCaller } from '../../src/infrastructure/services/phonebook/caller-lookup.service';
import { FakeAgent } from '../fake-agent/fake-agent';
import { KNOWN_PARTIES, UNKNOWN_NUMBERS } from '../fake-router/sample-household';
import { SAMPLE_LOGIN } from '../sample-login';
import { addCleanup } from './cleanup';
import { advanceUntilSettled } from './fake-clock';
import { queueFax } from './fax-fixtures';
import { ROUTER_READS } from './operations/reads';
import { ROUTER_WRITES } from './operations/writes';
import { launchHeadless } from './running-app';
import { startSimulatedAppWithTwoRouters, type SimulatedApp } from './simulated-app';
import { SAMPLE_AINS } from './smart-home-app';
import { STUDY_PC } from './test-agent';

const CALLTHROUGH_PIN = '73918';

/** Runs each operation with a truncated reply and then undisturbed. Returns the errors. */
async function runRouterOperations(
  context: SimulatedApp,
  profile: '7490' | undefined,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const operations = [...ROUTER_READS, ...ROUTER_WRITES].filter(other => other.profile === profile);
  for (const { prepareTrigger } of operations) {
    const trigger = await advanceUntilSettled(prepareTrigger(context));
    context.router.faults.injectAfter(1, 'truncatedBody');
    await advanceUntilSettled(trigger().catch(error => errors.push(error)));
    context.router.faults.clear();
    const secondTrigger = await advanceUntilSettled(prepareTrigger(context));
    await advanceUntilSettled(secondTrigger());
  }
  return errors;
}

async function controlComputer({ app, routerId }: SimulatedApp, agent: FakeAgent): Promise<void> {
  const added = await addComputer(app, routerId, STUDY_PC);
  await pairAgent(app, added, { fingerprint: agent.fingerprint, secret: agent.pairingCode });
  await addCommand(app, added, {
    name: 'Show the code',
    commandLine: 'type pairing-code.txt',
    needsConfirmation: false,
  });
  const computer = getComputersStore(app.storage, routerId).getState()[0]!;
  agent.executor.shellResult = { output: agent.pairingCode };
  await runCommand(app, computer, computer.commands[0]!);
  await runSystemAction(app, computer, 'lock');
  await captureScreenshot(app, computer);
}

async function placeAndMissCalls({ app, platform, router, routerId }: SimulatedApp): Promise<void> {
  const { number } = KNOWN_PARTIES.arne;
  await saveCallthrough(app, routerId, {
    accessNumber: '03023125900',
    pin: CALLTHROUGH_PIN,
    showLandline: true,
  });
  await placeCallthroughCall(app, {
    config: getCallthroughStore(app.storage, routerId).getState()!,
    number,
  });
  await placeDirectCall(app, routerId, number);
  identifyCaller(app, routerId, UNKNOWN_NUMBERS.hamburg);
  router.calls.add({ type: 'missed', number });
  await advanceUntilSettled(platform.scheduler.runTask());
  await setCallHidden(app, getCallHistoryStore(app.storage, routerId).getState().entries[0]!, true);
}

async function changePreferences({ app, routerId }: SimulatedApp): Promise<void> {
  await updateSettings(app, { theme: 'dark' });
  await getAudioOutputStore(app.storage).update(() => 'earpiece');
  await setDeviceIcon(app, routerId, { ...STUDY_PC, iconClass: 'computer' });
  await toggleFavoriteDevice(app, routerId, SAMPLE_AINS.socket);
  await getTariffStore(app.storage, routerId).update(() => 0.32);
}

function listSessionIds({ router }: SimulatedApp): string[] {
  return router.requests.entries.flatMap(({ fields }) => fields.get('sid') ?? []);
}

/** Uses every feature on two routers, and returns the app with all secrets that it has handled. */
export async function runFeatureTour() {
  const [firstSetup, secondSetup] = await startSimulatedAppWithTwoRouters();
  // As an iPhone, the fake gets the iOS widget snapshot and still draws the Android widgets.
  const device = { ...firstSetup.phone.device, operatingSystem: 'ios' as const };
  const launched = await launchHeadless({ ...firstSetup.phone, device });
  const [home, parents] = [
    { ...firstSetup, ...launched },
    { ...secondSetup, ...launched },
  ];
  const agent = await FakeAgent.start(home.network);
  addCleanup(() => agent.stop());
  const { wifi, parentalControl } = home.router;
  const listRouterSecrets = () => [
    ...[wifi.guest, ...wifi.radios].map(({ passphrase }) => passphrase),
    ...parentalControl.tickets.entries.map(({ code }) => code),
  ];
  const initialSecrets = listRouterSecrets();

  await changePreferences(home);
  await controlComputer(home, agent);
  const errors = [
    ...(await runRouterOperations(home, undefined)),
    ...(await runRouterOperations(parents, '7490')),
  ];
  // The last write was the restart.
  jest.advanceTimersByTime(180_000);
  await placeAndMissCalls(home);
  await startWps(home.app, home.routerId);
  await queueFax(home);

  const secrets = new Set([
    SAMPLE_LOGIN.password,
    CALLTHROUGH_PIN,
    agent.pairingCode,
    ...initialSecrets,
    ...listRouterSecrets(),
    ...[home, parents].flatMap(listSessionIds),
  ]);
  return { ...home, secondRouterId: parents.routerId, agent, errors, secrets: [...secrets] };
}
