import { setImmediate as runMicrotasks } from 'node:timers/promises';
import { addSampleRouter } from '../../../dev/sample-router';
import { interruptEachWrite } from '../../../dev/testing/interrupted-writes';
import { receiveVoicemail } from '../../../dev/testing/operations/inputs';
import { toResult } from '../../../dev/testing/operations/run-operation';
import { launchHeadless } from '../../../dev/testing/running-app';
import {
  SECOND_ROUTER_SETUP,
  startSimulatedApp,
  type SimulatedApp,
} from '../../../dev/testing/simulated-app';
import { fetchDiversions } from '../../data/router/telephony/diversions.api';
import { getCallHistoryStore } from '../../data/store/call-history.store';
import { loadRecording } from '../queries/voicemail.query';
import { saveCallthrough } from '../services/dialing/callthrough.service';
import { changeLogin, deleteRouter } from '../services/routers/routers.service';

/** A router with a password, a PIN, two records and a recording. */
async function startUsedApp(): Promise<SimulatedApp> {
  const context = await startSimulatedApp();
  const { app, routerId } = context;
  await saveCallthrough(app, routerId, {
    accessNumber: '03023125900',
    pin: '4711',
    showLandline: true,
  });
  await loadRecording(app, routerId, await receiveVoicemail(context));
  return context;
}

/** Logs in to each listed router, and counts what the phone stores for any router. */
async function readInstallation({ app, platform }: Pick<SimulatedApp, 'app' | 'platform'>) {
  const logins = app.routers
    .getState()
    .map(
      async ({ id, name, username }) =>
        `${name} as ${username}: ${await toResult(app.connections.runOperation(id, fetchDiversions))}`,
    );
  return {
    logins: await Promise.all(logins),
    secretCount: platform.credentials.values.size,
    recordCount: [...platform.keyValueStore.values.keys()].filter(key => key.startsWith('routers/'))
      .length,
    fileCount: platform.files.contents.size,
  };
}

const UNCHANGED = {
  logins: ['Home as fritz4821: success'],
  secretCount: 2,
  recordCount: 2,
  fileCount: 1,
};

/** A background process after its first poll, and a router with one call that it has not seen. */
async function startAppWithNewCall(): Promise<SimulatedApp> {
  const setup = await startSimulatedApp();
  const context = { ...setup, ...(await launchHeadless(setup.phone)) };
  context.router.calls.clear();
  await context.platform.scheduler.runTask();
  context.router.calls.add({ type: 'missed' });
  return context;
}

describe.each(['failure', 'termination'] as const)('after a %s at any write', interruption => {
  test('a router is added completely or not at all', async () => {
    const states = await interruptEachWrite(interruption, {
      async prepareState() {
        const context = await startUsedApp();
        await context.startSecondRouter();
        return context;
      },
      runChange: ({ app }) => addSampleRouter(app, SECOND_ROUTER_SETUP),
      readState: readInstallation,
    });

    expect(states).toEqual([
      UNCHANGED,
      {
        ...UNCHANGED,
        logins: ['Home as fritz4821: success', 'Parents as fritz4821: success'],
        secretCount: 3,
      },
    ]);
  });

  test('a router is deleted completely or not at all', async () => {
    const states = await interruptEachWrite(interruption, {
      prepareState: startUsedApp,
      runChange: ({ app, routerId }) => deleteRouter(app, routerId),
      readState: readInstallation,
    });

    expect(states).toEqual([
      UNCHANGED,
      { logins: [], secretCount: 0, recordCount: 0, fileCount: 0 },
    ]);
  });

  test('the username and the password change together or not at all', async () => {
    const login = { username: 'jonas', password: 'another-password' };

    const states = await interruptEachWrite(interruption, {
      async prepareState() {
        const context = await startUsedApp();
        context.router.accounts.users.push({ ...login, rights: ['Phone'] });
        return context;
      },
      runChange: ({ app, routerId }) => changeLogin(app, routerId, login),
      readState: readInstallation,
    });

    expect(states).toEqual([UNCHANGED, { ...UNCHANGED, logins: ['Home as jonas: success'] }]);
  });

  test('the next poll leaves a new call listed once, with one notification', async () => {
    const states = await interruptEachWrite(interruption, {
      prepareState: startAppWithNewCall,
      runChange: ({ platform }) => platform.scheduler.runTask(),
      async readState({ app, platform, routerId }) {
        await platform.scheduler.runTask();
        return {
          callCount: getCallHistoryStore(app.storage, routerId).getState().entries.length,
          notificationCount: platform.notifier.listDisplayed().length,
        };
      },
    });

    expect(states).toEqual([{ callCount: 1, notificationCount: 1 }]);
  });
});

test('a call alerts once although the storage fills up before its delivery is logged', async () => {
  const { app, platform, routerId } = await startAppWithNewCall();
  getCallHistoryStore(app.storage, routerId).subscribe(
    () => (platform.keyValueStore.writeFailure = new Error('ENOSPC')),
  );

  await platform.scheduler.runTask();
  await platform.scheduler.runTask();

  expect(platform.activity.listTexts('notification')).toHaveLength(1);
});

test('a new installation removes the secrets that the keychain has kept', async () => {
  const { phone, platform } = await startUsedApp();
  platform.keyValueStore.values.clear();

  await launchHeadless(phone);
  await runMicrotasks();

  expect(platform.credentials.values.size).toBe(0);
});

test('nothing is removed while the router list is unreadable', async () => {
  const { phone, platform } = await startUsedApp();
  platform.keyValueStore.values.set('routers', '{"version":1,"da');

  const relaunched = await launchHeadless(phone);
  await runMicrotasks();

  expect(await readInstallation(relaunched)).toEqual({ ...UNCHANGED, logins: [] });
});

test('the records and files of a lost router survive a new setup', async () => {
  const { phone, platform } = await startUsedApp();
  platform.keyValueStore.values.set('routers', '{"version":1,"da');
  const relaunched = await launchHeadless(phone);

  await addSampleRouter(relaunched.app);

  expect(await readInstallation(relaunched)).toEqual({ ...UNCHANGED, secretCount: 1 });
});
