import { startTestApp } from '../../../../dev/testing/test-app';
import { getCallHistoryStore } from '../../../data/store/call-history.store';
import { blockListQuery } from '../../queries/block-list.query';
import { callsQuery } from '../../queries/calls.query';
import { phonebookQuery } from '../../queries/phonebook.query';
import { regionQuery } from '../../queries/region.query';
import { placeDirectCall } from '../dialing/dialing.service';
import { getCallerDirectory, identifyCaller } from './caller-lookup.service';

async function startWithCachedData() {
  const context = await startTestApp();
  const { app, router, routerId } = context;
  router.calls.clear();
  router.calls.add({
    type: 'incoming',
    port: 40,
    number: '04066969123',
    date: new Date(2026, 0, 5),
  });
  await callsQuery.fetch(app, routerId);
  await regionQuery.fetch(app, routerId);
  await phonebookQuery.fetch(app, routerId);
  await blockListQuery.fetch(app, routerId);
  router.requests.clear();
  const [recordedCall] = getCallHistoryStore(app.storage, routerId).getState().entries;
  return { ...context, recordedCall: recordedCall! };
}

test('identifies a contact without a request', async () => {
  const { app, router, routerId } = await startWithCachedData();

  const identity = identifyCaller(app, routerId, '23125103');

  expect(identity).toEqual({ name: 'Anna Weber', numberType: 'home', isBlocked: false });
  expect(router.requests.entries).toEqual([]);
});

test('identifies a blocked caller with the city', async () => {
  const { app, routerId } = await startWithCachedData();

  expect(identifyCaller(app, routerId, '06990009456')).toEqual({
    city: 'Frankfurt am Main',
    isBlocked: true,
  });
});

test('returns no cached city after the lookup was turned off', async () => {
  const { app, routerId } = await startWithCachedData();
  identifyCaller(app, routerId, '06990009456');

  await app.preferences.update(settings => ({ ...settings, lookupEnabled: false }));

  expect(identifyCaller(app, routerId, '06990009456')).toEqual({ isBlocked: true });
});

test('follows a change of the language', async () => {
  const { app, routerId } = await startWithCachedData();
  identifyCaller(app, routerId, '08999998777');

  await app.preferences.update(settings => ({ ...settings, language: 'de' }));

  expect(identifyCaller(app, routerId, '08999998777').city).toBe('München');
});

test('returns the same directory while its sources are unchanged', async () => {
  const { app, routerId } = await startWithCachedData();
  const directory = getCallerDirectory(app, routerId);

  await callsQuery.fetch(app, routerId);

  expect(getCallerDirectory(app, routerId)).toBe(directory);
});

test('marks a call that the answering machine took as not returned', async () => {
  const { app, routerId, recordedCall } = await startWithCachedData();

  expect(getCallerDirectory(app, routerId).isUnreturned(recordedCall)).toBe(true);
});

test('counts a call from this phone as the return', async () => {
  const { app, routerId, recordedCall } = await startWithCachedData();

  await placeDirectCall(app, routerId, '+49 40 66969123');

  expect(getCallerDirectory(app, routerId).isUnreturned(recordedCall)).toBe(false);
});
