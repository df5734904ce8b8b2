import { launchApp, startTestApp, type TestApp } from '../../../dev/testing/test-app';
import { waitUntil } from '../../../dev/testing/wait-until';
import { callsQuery } from '../queries/calls.query';
import { changeLogin, updateRouter } from '../services/routers/routers.service';

function getState({ app, routerId }: TestApp) {
  return app.connections.getConnection(routerId).state.getState();
}

async function refreshCalls({ app, routerId }: TestApp) {
  await Promise.allSettled([callsQuery.fetch(app, routerId)]);
}

describe('route selection', () => {
  test('uses the local host in the home WiFi', async () => {
    const context = await startTestApp({ hasRemoteAccess: true });

    await refreshCalls(context);

    expect(getState(context)).toMatchObject({ status: 'online', route: { host: 'fritz.box' } });
  });

  test('uses the remote endpoint with the /tr064 prefix when the SSID differs from homeSsid', async () => {
    const context = await startTestApp({ hasRemoteAccess: true });
    context.network.moveTo('away');

    await refreshCalls(context);

    expect(context.router.requests.entries.map(request => request.target.split('?')[0])).toEqual([
      '/tr064/upnp/control/x_contact',
      '/tr064/upnp/control/x_contact',
      '/tr064/calllist.lua',
    ]);
  });

  test('authenticates for the description on the remote endpoint', async () => {
    const { app, routerId, network, router } = await startTestApp({ hasRemoteAccess: true });
    network.moveTo('away');

    await app.connections.runOperation(routerId, client => client.fetchDescription());

    expect(router.requests.entries).toMatchObject([
      { target: '/tr064/tr64desc.xml', status: 401 },
      { target: '/tr064/tr64desc.xml', status: 200 },
    ]);
  });

  test('tries local and then remote without the location permission', async () => {
    const context = await startTestApp({ hasRemoteAccess: true });
    context.platform.permissions.statuses.clear();
    context.network.moveTo('away');
    const connectTls = jest.spyOn(context.network.sockets, 'connectTls');

    await refreshCalls(context);

    expect(connectTls.mock.calls.map(([options]) => options.host)).toEqual([
      'fritz.box',
      'lindenweg.myfritz.example',
    ]);
  });

  test('uses the LAN address over VPN when there is no remote host', async () => {
    const context = await startTestApp();
    context.network.moveTo('vpn');

    await refreshCalls(context);

    expect(getState(context)).toMatchObject({ status: 'online', route: { host: '192.168.178.1' } });
  });

  test('treats another certificate at the local address of a foreign WiFi as offline', async () => {
    const context = await startTestApp();
    context.network.moveTo('vpn');
    await context.router.changeCertificate();

    await refreshCalls(context);

    expect(getState(context)).toEqual({ status: 'offline' });
  });
});

describe('recovery', () => {
  test('reconnects on a network change', async () => {
    const context = await startTestApp();
    context.network.moveTo('away');
    await refreshCalls(context);

    context.network.moveTo('home');
    await waitUntil(() => getState(context).status !== 'connecting');

    expect(getState(context).status).toBe('online');
  });

  test('reconnects by itself after a router restart', async () => {
    const context = await startTestApp();
    context.router.restart(60_000);
    await refreshCalls(context);

    context.router.restart(0);
    await waitUntil(() => getState(context).status !== 'offline');

    expect(getState(context).status).toBe('online');
  });

  test('sends nothing until a requested restart has ended', async () => {
    const context = await startTestApp();
    await updateRouter(context.app, context.routerId, { restartEndsAt: Date.now() + 180_000 });

    await refreshCalls(context);

    expect(context.router.requests.entries).toEqual([]);
  });

  test('opens a new socket after the app was in the background', async () => {
    const context = await startTestApp();
    await refreshCalls(context);
    const connectTls = jest.spyOn(context.network.sockets, 'connectTls');

    context.platform.lifecycle.setForeground(false);
    await refreshCalls(context);

    expect(connectTls).toHaveBeenCalledTimes(1);
  });
});

describe('logins', () => {
  test('sends no login after a rejected password, also after a relaunch', async () => {
    const context = await startTestApp();
    context.router.accounts.owner.password = 'changed';
    await refreshCalls(context);
    await waitUntil(() => context.app.routers.getRouter(context.routerId).isPasswordRejected);

    await refreshCalls(context);
    await refreshCalls({ ...context, ...(await launchApp(context.phone)) });

    expect(context.router.accounts.failedLoginCount).toBe(1);
  });

  test('connects again once the user has entered the new password', async () => {
    const context = await startTestApp();
    context.router.accounts.owner.password = 'changed';
    await refreshCalls(context);

    await changeLogin(context.app, context.routerId, {
      username: 'fritz4821',
      password: 'changed',
    });
    await refreshCalls(context);

    expect(getState(context).status).toBe('online');
  });

  test('keeps the stored password when a new one is rejected', async () => {
    const { app, routerId, platform } = await startTestApp();

    await expect(
      changeLogin(app, routerId, { username: 'fritz4821', password: 'wrong' }),
    ).rejects.toMatchObject({ code: 'loginFailed' });
    expect([...platform.credentials.values.values()]).toEqual(['lindenweg12']);
  });

  test('does not mark the password as rejected during a lockout', async () => {
    const context = await startTestApp();
    context.router.accounts.lockLogins(32);

    await refreshCalls(context);

    expect(getState(context).status).toBe('lockedOut');
    expect(context.app.routers.getRouter(context.routerId).isPasswordRejected).toBe(false);
  });

  test('does not take a locked keychain for a wrong password', async () => {
    const context = await startTestApp();
    context.platform.credentials.failure = new Error('Locked');

    await refreshCalls(context);

    expect(getState(context)).toEqual({ status: 'offline' });
  });
});
