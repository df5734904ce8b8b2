import { inspect } from 'node:util';
import { FakeFileStore, FakeKeyValueStore } from '../../../dev/fakes/fake-storage';
import { runFeatureTour } from '../../../dev/testing/feature-tour';
import { deleteRouter } from '../services/routers/routers.service';

function toText(value: unknown): string {
  return inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
}

/** Matches whole words, because a short code can also be a part of a timestamp. */
function findSecrets(text: string, secrets: string[]): string[] {
  return secrets.filter(secret => new RegExp(`(?<![a-z\\d])${secret}(?![a-z\\d])`).test(text));
}

afterEach(() => jest.restoreAllMocks());

test('a tour of all features writes secrets to the keychain and nowhere else', async () => {
  const recordWrites = jest.spyOn(FakeKeyValueStore.prototype, 'write').mock;
  const fileWrites = jest.spyOn(FakeFileStore.prototype, 'write').mock;
  const logs = (['debug', 'info', 'log', 'warn', 'error'] as const).map(
    level => jest.spyOn(console, level).mock,
  );

  const { platform, agent, errors, secrets } = await runFeatureTour();

  const findIn = (value: unknown) => findSecrets(toText(value), secrets);
  expect(findIn(recordWrites.calls)).toEqual([]);
  expect(
    findIn(
      fileWrites.calls.map(([path, content]) => [
        path,
        Buffer.from(content)
          .toString('latin1')
          .match(/[ -~]{5,}/g),
      ]),
    ),
  ).toEqual([]);
  expect(findIn([logs.map(({ calls }) => calls), agent.logLines])).toEqual([]);
  expect(findIn(platform.notifier.listDisplayed())).toEqual([]);
  expect(
    findIn([platform.widgetSnapshot.writtenTexts, platform.widgetHost.drawings.getState()]),
  ).toEqual([]);
  // A crash report holds a part of an error, and the system's log can hold all of it.
  expect(findIn(errors)).toEqual([]);
  expect(findIn(platform.credentials.values)).toEqual(
    expect.arrayContaining(['lindenweg12', '73918', agent.pairingCode]),
  );
});

test('deleting both routers after the tour leaves only the app-wide preferences', async () => {
  const { app, platform, routerId, secondRouterId } = await runFeatureTour();

  await deleteRouter(app, routerId);
  await deleteRouter(app, secondRouterId);
  // A fax is still being sent, and stores its result later.
  await jest.advanceTimersByTimeAsync(60_000);

  expect([...platform.keyValueStore.values.keys()].sort()).toEqual([
    'audio-output',
    'routers',
    'settings',
  ]);
  expect(platform.keyValueStore.values.get('routers')).toBe('{"version":1,"data":[]}');
  expect([...platform.credentials.values.keys()]).toEqual([]);
  expect([...platform.files.contents.keys()]).toEqual([]);
  expect(platform.notifier.listDisplayed()).toEqual([]);
  expect(platform.widgetSnapshot.writtenTexts.at(-1)).not.toContain(routerId);
  expect(
    app.queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey),
  ).toEqual([]);
});
