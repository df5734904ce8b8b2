import {
  startAppWithComputer,
  startAppWithPairedComputer,
} from '../../../../dev/testing/test-agent';
import { captureScreenshot, pairAgent, runSystemAction } from './agent.service';

test('stores the secret in the keychain and in no record', async () => {
  const { app, computer, pairing, platform } = await startAppWithComputer();

  await pairAgent(app, computer, pairing);

  expect(await platform.credentials.read(computer.agentSecretRef)).toBe('7K2M-9QXD-4HTB-W6RC-1ZP0');
  expect(JSON.stringify(await platform.keyValueStore.readAll())).not.toContain('7K2M');
});

test('stores nothing when the agent rejects the secret', async () => {
  const { app, agent, computer, pairing, platform, store } = await startAppWithComputer();
  agent.rotateSecret();

  await expect(pairAgent(app, computer, pairing)).rejects.toMatchObject({
    code: 'agentSecretRejected',
  });
  expect(await platform.credentials.read(computer.agentSecretRef)).toBeUndefined();
  expect(store.getState()).toEqual([computer]);
});

test('sends no secret when the certificate changes after the user compared it', async () => {
  const { app, agent, computer, pairing } = await startAppWithComputer();
  await agent.changeCertificate();

  await expect(pairAgent(app, computer, pairing)).rejects.toMatchObject({
    code: 'agentCertificateChanged',
  });
  expect(agent.requests).toEqual([]);
});

test('asks for pairing when the keychain has lost the secret', async () => {
  const { app, computer, platform } = await startAppWithPairedComputer();
  await platform.credentials.remove(computer.agentSecretRef);

  await expect(runSystemAction(app, computer, 'lock')).rejects.toMatchObject({
    code: 'agentNotPaired',
  });
});

test('keeps only the latest screenshot', async () => {
  const { app, computer, phone } = await startAppWithPairedComputer();
  await captureScreenshot(app, computer);

  const { uri } = await captureScreenshot(app, computer);

  expect([...phone.files.contents.keys()].map(path => phone.files.getUri(path))).toEqual([uri]);
});

test('reports a screenshot that cannot be saved', async () => {
  const { app, computer, phone } = await startAppWithPairedComputer();
  phone.files.writeFailure = new Error('Disk full');

  await expect(captureScreenshot(app, computer)).rejects.toMatchObject({ code: 'storageFailed' });
});
