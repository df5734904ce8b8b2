import { de } from './de';
import { en } from './en';

/** Returns one line for each text: its key and its placeholders. */
function listPlaceholders(texts: object | string, key = ''): string[] {
  if (typeof texts === 'string') {
    return [`${key} ${[...new Set(texts.match(/{{\w+/g))].sort().join()}`];
  }
  return Object.entries(texts).flatMap(([name, value]: [string, object | string]) =>
    listPlaceholders(value, `${key}.${name}`),
  );
}

test('German has the same keys and placeholders as English', () => {
  expect(listPlaceholders(de).sort()).toEqual(listPlaceholders(en).sort());
});
