import { inspect } from 'node:util';
import { FakeFileStore, FakeKeyValueStore } from '../../../dev/fakes/fake-storage';
import { runFeatureTour } from '../../../dev/testing/feature-tour';

const recordWrites = jest.spyOn(FakeKeyValueStore.prototype, 'write').mock;
const fileWrites = jest.spyOn(FakeFileStore.prototype, 'write').mock;
const logs = (['debug', 'info', 'log', 'warn', 'error'] as const).map(
  level => jest.spyOn(console, level).mock,
);
let tour: Awaited<ReturnType<typeof runFeatureTour>>;

beforeAll(async () => {
  tour = await runFeatureTour();
});

/** Matches whole words, because a short code can also be a part of a timestamp. */
function findSecrets(value: unknown): string[] {
  const text = inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
  return tour.secrets.filter(secret => new RegExp(`(?<![a-z\\d])${secret}(?![a-z\\d])`).test(text));
}

function extractTexts(content: Uint8Array) {
  return Buffer.from(content)
    .toString('latin1')
    .match(/[ -~]{5,}/g);
}

describe('after a tour of all features', () => {
  test('the keychain holds the password, the PIN and the agent secret', () => {
    expect(findSecrets(tour.platform.credentials.values)).toEqual(
      expect.arrayContaining(['lindenweg12', '73918', tour.agent.pairingCode]),
    );
  });

  test('no written record held a secret', () => {
    expect(findSecrets(recordWrites.calls)).toEqual([]);
  });

  test('no written file held a secret', () => {
    const files = fileWrites.calls.map(([path, content]) => [path, extractTexts(content)]);

    expect(findSecrets(files)).toEqual([]);
  });

  test('no log holds a secret', () => {
    expect(findSecrets([logs.map(({ calls }) => calls), tour.agent.logLines])).toEqual([]);
  });

  test('no notification holds a secret', () => {
    expect(findSecrets(tour.platform.notifier.listDisplayed())).toEqual([]);
  });

  test('no widget holds a secret', () => {
    const { widgetSnapshot, widgetHost } = tour.platform;

    expect(findSecrets([widgetSnapshot.writtenTexts, widgetHost.drawings.getState()])).toEqual([]);
  });

  // A crash report holds a part of an error, and the system's log can hold all of it.
  test('no error holds a secret', () => {
    expect(findSecrets(tour.errors)).toEqual([]);
  });
});
