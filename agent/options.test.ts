import { parseOptions } from './options';

test('refuses custom commands by default', () => {
  expect(parseOptions([]).allowsCommands).toBe(false);
});

test.each(['abc', '65536', '80.5', ''])('rejects the port "%s"', port => {
  expect(() => parseOptions([`--port=${port}`])).toThrow(
    `--port must be an integer from 0 to 65535, received "${port}"`,
  );
});

test('rejects an empty host', () => {
  expect(() => parseOptions(['--host='])).toThrow('--host must not be empty');
});

test('rejects a misspelled option', () => {
  expect(() => parseOptions(['--allow-command'])).toThrow("Unknown option '--allow-command'");
});
