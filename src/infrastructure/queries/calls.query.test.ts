import { createJsonReply } from '../../../dev/fake-router/core/http';
import {
  addSecondRouter,
  launchApp,
  startTestApp,
  type TestApp,
} from '../../../dev/testing/test-app';
import { getCallHistoryStore } from '../../data/store/call-history.store';
import { listVisibleCalls } from '../../domain/calls/call-history';
import { callsQuery, clearCalls, setCallHidden } from './calls.query';

function listCalls({ app, routerId }: Pick<TestApp, 'app' | 'routerId'>) {
  return listVisibleCalls(getCallHistoryStore(app.storage, routerId).getState());
}

async function refreshCalls(context: Pick<TestApp, 'app' | 'routerId'>) {
  await callsQuery.fetch(context.app, context.routerId);
  return listCalls(context);
}

async function startWithCalls(callCount: number) {
  const context = await startTestApp();
  context.router.calls.loadSamples(callCount);
  await refreshCalls(context);
  context.router.requests.clear();
  return context;
}

test('fetches only the newest entries when nothing is new', async () => {
  const context = await startWithCalls(400);

  await refreshCalls(context);

  expect(
    context.router.requests.entries.map(request => [request.name, request.fields.get('max')]),
  ).toEqual([
    ['GetCallList', null],
    ['/calllist.lua', '5'],
  ]);
});

test('does not write an unchanged history again', async () => {
  const context = await startWithCalls(20);
  const write = jest.spyOn(context.platform.keyValueStore, 'write');

  await refreshCalls(context);

  expect(write).not.toHaveBeenCalledWith(
    expect.stringContaining('call-history'),
    expect.anything(),
  );
});

test('fetches the whole list when the newest entries do not overlap the history', async () => {
  const context = await startWithCalls(20);
  Array.from({ length: 8 }, () => context.router.calls.add({}));

  expect(await refreshCalls(context)).toHaveLength(28);
});

test('finalises an active call under its id', async () => {
  const context = await startWithCalls(0);
  const activeCall = context.router.calls.add({ id: 70, type: 'activeIncoming' });
  context.router.calls.add({ id: 71, type: 'missed' });
  await refreshCalls(context);

  Object.assign(activeCall, { type: 'incoming', durationMinutes: 65 });

  expect(await refreshCalls(context)).toMatchObject([
    { type: 'missed' },
    { type: 'incoming', durationSec: 3900 },
  ]);
});

test('finalises an active call that is older than the newest entries', async () => {
  const context = await startWithCalls(0);
  const activeCall = context.router.calls.add({ type: 'activeOutgoing' });
  Array.from({ length: 8 }, () => context.router.calls.add({}));
  await refreshCalls(context);

  activeCall.type = 'outgoing';

  expect((await refreshCalls(context)).at(-1)?.type).toBe('outgoing');
});

test('keeps calls that the router has dropped', async () => {
  const context = await startWithCalls(400);
  context.router.calls.add({});

  expect(await refreshCalls(context)).toHaveLength(401);
});

test('neither overwrites nor hides a call when ids restart', async () => {
  const context = await startWithCalls(2);
  await setCallHidden(context.app, listCalls(context)[1]!, true);
  context.router.calls.clear();
  context.router.calls.add({ name: 'New 1' });
  context.router.calls.add({ name: 'New 2' });

  expect((await refreshCalls(context)).map(call => call.name)).toEqual([
    'New 2',
    'New 1',
    'Anna Weber',
  ]);
});

test('has the stored calls after a relaunch, before any request', async () => {
  const { phone, router, routerId } = await startWithCalls(20);

  const { app } = await launchApp(phone);

  expect(listCalls({ app, routerId })).toHaveLength(20);
  expect(router.requests.entries).toEqual([]);
});

test('stores a late reply under the router that sent it', async () => {
  const context = await startWithCalls(0);
  const second = await addSecondRouter(context);
  context.router.calls.add({ name: 'First router' });

  const refresh = refreshCalls(context);
  context.app.selectedRouterId.setState(second.routerId);

  expect(await refresh).toMatchObject([{ name: 'First router' }]);
  expect(listCalls({ ...context, ...second })).toEqual([]);
});

test('clearing empties the router and the phone', async () => {
  const context = await startWithCalls(20);

  await clearCalls(context.app, context.routerId);

  expect([context.router.calls.entries, listCalls(context)]).toEqual([[], []]);
});

test('clearing keeps the history when the router ignores the request', async () => {
  const context = await startWithCalls(20);
  context.router.web.addPage('/fon_num/foncalls_list.lua', {
    right: 'Phone',
    handleRequest: () => createJsonReply({ data: {} }),
  });

  await expect(clearCalls(context.app, context.routerId)).rejects.toMatchObject({
    code: 'writeNotApplied',
  });
  expect(listCalls(context)).toHaveLength(20);
});
