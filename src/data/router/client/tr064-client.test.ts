import { startTestClient } from '../../../../dev/testing/test-client';
import type { SecondFactorRequest } from '../../../domain/routers/second-factor';
import { GET_CALL_LIST } from '../actions/calls.actions';
import { GET_AREA_CODE } from '../actions/device.actions';
import { defineAction } from './soap';

const SET_ENABLE = defineAction({ service: 'X_AVM-DE_TAM', name: 'SetEnable', kind: 'write' });
const AREA_CODE = { 'NewX_AVM-DE_OKZ': '30', 'NewX_AVM-DE_OKZPrefix': '0' };

async function startClientWithWrite() {
  const show = jest.fn<void, [SecondFactorRequest]>();
  const isAvailable = jest.fn(() => true);
  const { router, client } = await startTestClient({
    secondFactorPrompt: { isAvailable, show, hide: jest.fn() },
  });
  const handleWrite = jest.fn();
  router.tr064.addAction('X_AVM-DE_TAM:1', 'SetEnable', {
    right: 'Phone',
    isWrite: true,
    handleAction: handleWrite,
  });
  return {
    router,
    show,
    isAvailable,
    handleWrite,
    sendWrite: () => client.tr064.callAction(SET_ENABLE, {}),
  };
}

describe('digest authentication', () => {
  test('reuses the nonce for later requests', async () => {
    const { router, client } = await startTestClient();

    await client.tr064.callAction(GET_AREA_CODE, {});
    await client.tr064.callAction(GET_AREA_CODE, {});

    expect(router.requests.entries.map(request => request.status)).toEqual([401, 200, 200]);
  });

  test('answers a new challenge after the nonce expired', async () => {
    const { router, client } = await startTestClient();
    await client.tr064.callAction(GET_AREA_CODE, {});
    router.expireSessions();

    expect(await client.tr064.callAction(GET_AREA_CODE, {})).toEqual(AREA_CODE);
  });

  test('keeps nonce counts in order for concurrent requests', async () => {
    const { client } = await startTestClient();

    const results = await Promise.all(
      Array.from({ length: 20 }, () => client.tr064.callAction(GET_AREA_CODE, {})),
    );

    expect(results).toEqual(Array(20).fill(AREA_CODE));
  });

  test('sends a wrong password once for concurrent requests', async () => {
    const { router, client } = await startTestClient();
    router.accounts.owner.password = 'changed';
    await client.checkReachable();

    await Promise.allSettled(
      Array.from({ length: 5 }, () => client.tr064.callAction(GET_AREA_CODE, {})),
    );

    expect(router.accounts.failedLoginCount).toBe(1);
  });

  test('reports HTTP 503 as a lockout', async () => {
    const { router, client } = await startTestClient();
    router.accounts.lockLogins(32);

    await expect(client.tr064.callAction(GET_AREA_CODE, {})).rejects.toMatchObject({
      code: 'lockedOut',
    });
  });
});

describe('sockets', () => {
  test('sends sequential requests on one socket', async () => {
    const { network, client } = await startTestClient();
    const connectTls = jest.spyOn(network.sockets, 'connectTls');

    await client.tr064.callAction(GET_AREA_CODE, {});
    await client.tr064.callAction(GET_AREA_CODE, {});

    expect(connectTls).toHaveBeenCalledTimes(1);
  });

  test('sends nothing on a new socket with another certificate', async () => {
    const { router, client } = await startTestClient();
    await client.tr064.callAction(GET_AREA_CODE, {});
    await router.changeCertificate();
    router.requests.clear();

    await expect(client.tr064.callAction(GET_AREA_CODE, {})).rejects.toMatchObject({
      code: 'certificateMismatch',
    });
    expect(router.requests.entries).toEqual([]);
  });

  test('repeats a read once after a dropped socket', async () => {
    const { router, client } = await startTestClient();
    router.faults.inject(GET_AREA_CODE.name, 'reset', 1);

    expect(await client.tr064.callAction(GET_AREA_CODE, {})).toEqual(AREA_CODE);
  });

  test('never repeats a write whose reply was lost', async () => {
    const { router, handleWrite, sendWrite } = await startClientWithWrite();
    router.faults.inject('SetEnable', 'lostReply', 1);

    await expect(sendWrite()).rejects.toMatchObject({ code: 'outcomeUnknown' });
    expect(handleWrite).toHaveBeenCalledTimes(1);
  });

  test('requests a returned URL on the pinned endpoint, whatever host it names', async () => {
    const { router, client } = await startTestClient();

    const xml = await client.tr064.fetchDocument(
      `http://other.example:49000/calllist.lua?sid=${router.tr064.createUrlSid()}`,
    );

    expect(xml).toContain('<Call>');
  });
});

describe('faults', () => {
  test.each([
    [606, 'permissionDenied'],
    [867, 'secondFactorBlocked'],
    [868, 'secondFactorBusy'],
    [501, 'routerRefused'],
    [401, 'featureUnavailable'],
  ])('maps fault %d to %s', async (soapFault, code) => {
    const { router, client } = await startTestClient();
    router.faults.inject('GetCallList', { soapFault });

    await expect(client.tr064.callAction(GET_CALL_LIST, {})).rejects.toMatchObject({ code });
  });

  test('reports disabled app access when every action has fault 401', async () => {
    const { router, client } = await startTestClient();
    router.tr064.isAppAccessEnabled = false;

    await expect(client.tr064.callAction(GET_CALL_LIST, {})).rejects.toMatchObject({
      code: 'appAccessDisabled',
    });
  });
});

describe('second factor', () => {
  test('executes the write once after the confirmation', async () => {
    const { router, show, handleWrite, sendWrite } = await startClientWithWrite();
    router.secondFactor.isRequired = true;
    show.mockImplementation(() => router.secondFactor.pressButton());

    await sendWrite();

    expect(show).toHaveBeenCalledWith(
      expect.objectContaining({ canPressButton: true, dialCode: '*14711' }),
    );
    expect(handleWrite).toHaveBeenCalledTimes(1);
  });

  test('stops the confirmation on the router when the user cancels', async () => {
    const { router, show, sendWrite } = await startClientWithWrite();
    router.secondFactor.isRequired = true;
    show.mockImplementation(request => request.cancel());

    await expect(sendWrite()).rejects.toMatchObject({ code: 'secondFactorCancelled' });
    expect(router.secondFactor.state).toBe('stopped');
  });

  test('fails at once when no prompt is available', async () => {
    const { router, isAvailable, sendWrite } = await startClientWithWrite();
    router.secondFactor.isRequired = true;
    isAvailable.mockReturnValue(false);

    await expect(sendWrite()).rejects.toMatchObject({ code: 'secondFactorRequired' });
  });
});
