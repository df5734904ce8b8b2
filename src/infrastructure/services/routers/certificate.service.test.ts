import assert from 'node:assert';
import { startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { startTestRouter } from '../../../../dev/testing/test-router';
import { clearCalls } from '../../queries/calls.query';
import { approveCertificate } from './certificate.service';

async function checkState({ app, routerId }: TestApp) {
  const connection = app.connections.getConnection(routerId);
  await connection.checkReachable();
  return connection.state.getState();
}

async function approveChange(context: TestApp, allowsRenewal = false) {
  const state = await checkState(context);
  assert(state.status === 'certificateChanged');
  await approveCertificate(context.app, context.routerId, { change: state.change, allowsRenewal });
}

test('connects after the new certificate is approved', async () => {
  const context = await startTestApp();
  await context.router.changeCertificate();

  await approveChange(context);

  expect(await checkState(context)).toMatchObject({ status: 'online' });
});

test('blocks a renewal with the same key by default', async () => {
  const context = await startTestApp();

  await context.router.changeCertificate({ keepsKey: true });

  expect(await checkState(context)).toMatchObject({ status: 'certificateChanged' });
});

test.each([
  [true, 'online'],
  [false, 'certificateChanged'],
])('with renewals approved, keepsKey %s leads to %s', async (keepsKey, status) => {
  const context = await startTestApp();
  await context.router.changeCertificate({ keepsKey: true });
  await approveChange(context, true);

  await context.router.changeCertificate({ keepsKey });

  expect(await checkState(context)).toMatchObject({ status });
});

test('sends no credentials to another device at the same address, even after approval', async () => {
  const context = await startTestApp();
  const otherRouter = await startTestRouter(context.network, { remoteHost: 'other.example' });

  await expect(approveChange(context)).rejects.toMatchObject({ code: 'differentRouter' });
  expect(
    otherRouter.requests.entries.map(request => [request.name, request.headers.authorization]),
  ).toEqual([['/tr64desc.xml', undefined]]);
});

test('does not ask again when the web UI presents the approved certificate', async () => {
  const context = await startTestApp();
  await context.router.changeCertificate();
  await approveChange(context);

  await clearCalls(context.app, context.routerId);

  expect(context.router.calls.entries).toEqual([]);
});

test('keeps the local pin when the remote endpoint has its own certificate', async () => {
  const context = await startTestApp({ hasRemoteAccess: true });
  const localFingerprint = context.router.fingerprint;
  await context.router.changeCertificate({ listener: 'remote' });
  context.network.moveTo('away');

  await approveChange(context);

  expect(context.app.routers.getRouter(context.routerId).pins).toMatchObject({
    tr064: { fingerprint: localFingerprint },
    remote: { fingerprint: context.router.fingerprint },
  });
});
