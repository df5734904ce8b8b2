import { listAppFaxes } from '../../../../dev/testing/fax-fixtures';
import { launchApp, startTestApp } from '../../../../dev/testing/test-app';
import { callsQuery, clearCalls } from '../../queries/calls.query';
import { removeFax, saveFax } from './fax-archive.service';

async function startWithReceivedFax() {
  const context = await startTestApp();
  context.router.calls.loadSamples(3);
  context.router.fax.receiveFax({ name: 'Garage', number: '03023125131' });
  await callsQuery.fetch(context.app, context.routerId);
  return { ...context, fax: listAppFaxes(context)[0]! };
}

test('lists a fax of the call list as unread, without downloading it', async () => {
  const context = await startWithReceivedFax();

  expect(listAppFaxes(context)).toMatchObject([
    { direction: 'in', status: 'received', name: 'Garage', isRead: false },
  ]);
  expect(context.router.requests.findByName('/download.lua')).toEqual([]);
});

test('saving a fax records its page count', async () => {
  const context = await startWithReceivedFax();

  await saveFax(context.app, context.fax);

  expect(listAppFaxes(context)).toMatchObject([{ pages: 2 }]);
});

test('concurrent callers share one download', async () => {
  const { app, fax, router } = await startWithReceivedFax();

  await Promise.all([saveFax(app, fax), saveFax(app, fax)]);

  expect(router.requests.findByName('/download.lua')).toHaveLength(1);
});

test('a saved fax opens offline after a relaunch', async () => {
  const { app, fax, network, phone } = await startWithReceivedFax();
  const uri = await saveFax(app, fax);
  network.moveTo('away');

  const relaunched = await launchApp(phone);

  expect(await saveFax(relaunched.app, fax)).toBe(uri);
});

test('an incomplete download leaves no file', async () => {
  const { app, fax, platform, router } = await startWithReceivedFax();
  router.faults.inject('/download.lua', 'truncatedBody');

  await expect(saveFax(app, fax)).rejects.toMatchObject({ code: 'unexpectedReply' });
  expect(platform.files.contents.size).toBe(0);
});

test('removing a fax deletes its file', async () => {
  const { app, fax, platform } = await startWithReceivedFax();
  await saveFax(app, fax);

  await removeFax(app, fax);

  expect(platform.files.contents.size).toBe(0);
});

test('a removed fax does not return with a refresh', async () => {
  const context = await startWithReceivedFax();
  await removeFax(context.app, context.fax);

  await callsQuery.fetch(context.app, context.routerId);

  expect(listAppFaxes(context)).toEqual([]);
});

describe('clearing the call list', () => {
  test('keeps its fax listed, saved and unread', async () => {
    const context = await startWithReceivedFax();

    await clearCalls(context.app, context.routerId);

    expect(listAppFaxes(context)).toMatchObject([{ name: 'Garage', pages: 2, isRead: false }]);
  });

  test('also saves a fax that arrived after the last refresh', async () => {
    const context = await startWithReceivedFax();
    context.router.fax.receiveFax();

    await clearCalls(context.app, context.routerId);

    expect(listAppFaxes(context)).toMatchObject([{ pages: 2 }, { pages: 2 }]);
  });

  test('does not happen when a fax cannot be saved', async () => {
    const { app, router, routerId } = await startWithReceivedFax();
    router.faults.inject('/download.lua', 'unexpectedDocument');

    await expect(clearCalls(app, routerId)).rejects.toMatchObject({ code: 'faxNotSaved' });
    expect(router.calls.entries).toHaveLength(4);
  });

  test('skips a fax that the router has deleted', async () => {
    const { app, router, routerId } = await startWithReceivedFax();
    router.downloads.clear();

    await clearCalls(app, routerId);

    expect(router.calls.entries).toEqual([]);
  });
});
