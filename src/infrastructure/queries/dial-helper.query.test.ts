import { startTestApp } from '../../../dev/testing/test-app';
import { waitUntil } from '../../../dev/testing/wait-until';
import { cancelHomePhoneCall, dialHelperQuery, placeHomePhoneCall } from './dial-helper.query';
import { regionQuery } from './region.query';

const KITCHEN_CALL = { phoneId: 'DECT: Kitchen', number: '02214710140' };
const STUDY_CALL = { ...KITCHEN_CALL, phoneId: 'FON1: Study' };

test('lists the phones and the selected one', async () => {
  const { app, routerId } = await startTestApp({ profile: '5690' });

  expect(await dialHelperQuery.fetch(app, routerId)).toEqual({
    selectedPhoneId: 'DECT: Kitchen',
    phones: [
      { id: 'DECT: Kitchen', name: 'Kitchen', kind: 'cordless' },
      { id: 'DECT: Living room', name: 'Living room', kind: 'cordless' },
      { id: 'FON1: Study', name: 'Study', kind: 'corded' },
    ],
  });
});

test('has no selected phone while the dial helper is off', async () => {
  const { app, routerId } = await startTestApp({ profile: '7490' });

  expect((await dialHelperQuery.fetch(app, routerId)).selectedPhoneId).toBeUndefined();
});

test('does not take a failure for the end of the phone list', async () => {
  const { app, router, routerId } = await startTestApp();
  router.faults.inject('X_AVM-DE_GetPhonePort', { soapFault: 820 });

  await expect(dialHelperQuery.fetch(app, routerId)).rejects.toMatchObject({
    code: 'routerRefused',
  });
});

test.each([
  ['+49 221 4710-140', '02214710140'],
  ['+43 1 2345678', '004312345678'],
  ['**610', '**610'],
])('dials %s as %s', async (number, expected) => {
  const { app, router, routerId } = await startTestApp();
  await regionQuery.fetch(app, routerId);

  await placeHomePhoneCall(app, routerId, { ...KITCHEN_CALL, number });

  expect(router.dialing.pendingCall).toEqual({ portName: 'DECT: Kitchen', number: expected });
});

test('does not write the setting when the phone is unchanged', async () => {
  const { app, router, routerId } = await startTestApp();

  await placeHomePhoneCall(app, routerId, KITCHEN_CALL);

  expect(router.requests.findByName('X_AVM-DE_DialSetConfig')).toEqual([]);
});

test('dials for another phone after the second factor', async () => {
  const { app, router, routerId } = await startTestApp();
  app.secondFactor.setState({ hasPresenter: true });

  const call = placeHomePhoneCall(app, routerId, STUDY_CALL);
  await waitUntil(() => app.secondFactor.getState().request);
  router.secondFactor.pressButton();
  await call;

  expect(router.dialing.pendingCall).toEqual({ portName: 'FON1: Study', number: '02214710140' });
});

test('does not dial when the second factor is cancelled', async () => {
  const { app, router, routerId } = await startTestApp();
  app.secondFactor.setState({ hasPresenter: true });

  const call = placeHomePhoneCall(app, routerId, STUDY_CALL);
  await waitUntil(() => app.secondFactor.getState().request);
  app.secondFactor.getState().request?.cancel();

  await expect(call).rejects.toMatchObject({ code: 'secondFactorCancelled' });
  expect(router.dialing.pendingCall).toBeUndefined();
});

test('does not dial again when the reply is lost', async () => {
  const { app, router, routerId } = await startTestApp();
  router.faults.inject('X_AVM-DE_DialNumber', 'lostReply');

  await expect(placeHomePhoneCall(app, routerId, KITCHEN_CALL)).rejects.toMatchObject({
    code: 'outcomeUnknown',
  });
  expect(router.requests.findByName('X_AVM-DE_DialNumber')).toHaveLength(1);
});

test('cancels dialling', async () => {
  const { app, router, routerId } = await startTestApp();
  await placeHomePhoneCall(app, routerId, KITCHEN_CALL);

  await cancelHomePhoneCall(app, routerId);

  expect(router.dialing.pendingCall).toBeUndefined();
});
