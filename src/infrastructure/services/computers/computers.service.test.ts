import {
  startAppWithComputer,
  startAppWithPairedComputer,
  STUDY_PC,
} from '../../../../dev/testing/test-agent';
import { launchApp } from '../../../../dev/testing/test-app';
import { getComputersStore } from '../../../data/store/computers.store';
import { deleteRouter } from '../routers/routers.service';
import { captureScreenshot } from './agent.service';
import { addCommand, addComputer, deleteComputer, updateComputer } from './computers.service';

const BACKUP = { name: 'Backup', commandLine: 'backup', needsConfirmation: true };

test('keeps a computer and its commands across a relaunch', async () => {
  const { app, computer, phone, routerId } = await startAppWithComputer();
  await addCommand(app, computer, BACKUP);

  const relaunch = await launchApp(phone);

  expect(getComputersStore(relaunch.app.storage, routerId).getState()).toMatchObject([
    { name: 'Study PC', mac: '02:1A:2B:3C:00:1E', commands: [{ name: 'Backup' }] },
  ]);
});

test('refuses to add a MAC address twice', async () => {
  const { app, routerId } = await startAppWithComputer();

  await expect(addComputer(app, routerId, { ...STUDY_PC, name: 'Copy' })).rejects.toMatchObject({
    code: 'duplicateComputer',
    details: { name: 'Study PC' },
  });
});

test('refuses to change a MAC address to that of another computer', async () => {
  const { app, routerId } = await startAppWithComputer();
  const other = await addComputer(app, routerId, { ...STUDY_PC, mac: '02:00:00:00:00:01' });

  await expect(updateComputer(app, other, () => STUDY_PC)).rejects.toMatchObject({
    code: 'duplicateComputer',
  });
});

test('deletes a computer with its secret and its screenshot', async () => {
  const { app, computer, phone, platform, store } = await startAppWithPairedComputer();
  await captureScreenshot(app, computer);

  await deleteComputer(app, computer);

  expect(store.getState()).toEqual([]);
  expect(await platform.credentials.read(computer.agentSecretRef)).toBeUndefined();
  expect(phone.files.contents.size).toBe(0);
});

test('keeps the computer listed when its secret cannot be removed', async () => {
  const { app, computer, platform, store } = await startAppWithPairedComputer();
  platform.credentials.failure = new Error('Keychain is locked');

  await expect(deleteComputer(app, computer)).rejects.toMatchObject({
    code: 'keychainUnavailable',
  });
  expect(store.getState()).toHaveLength(1);
});

test('removes the agent secret together with the router', async () => {
  const { app, platform, routerId } = await startAppWithPairedComputer();

  await deleteRouter(app, routerId);

  expect(await platform.credentials.listKeys()).toEqual([]);
});
