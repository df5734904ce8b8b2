import { AppError } from './errors';
import { redactError } from './redact-error';

test('replaces the message with the class and the code', () => {
  expect(redactError(new AppError('timeout', 'Calling 03023125104')).message).toBe(
    'AppError timeout',
  );
});

test('keeps the frames and no line of a multi-line message', () => {
  const error = new TypeError('Password hunter2\n    at 03023125104');
  error.stack = `TypeError: ${error.message}\n    at parseCall (index.bundle:1:200)`;

  expect(redactError(error).stack).toBe('Error: TypeError\n    at parseCall (index.bundle:1:200)');
});

test('drops a code that is not an identifier', () => {
  const error = Object.assign(new Error('Failed'), { code: '03023125104' });

  expect(redactError(error).message).toBe('Error');
});

test('keeps only the type of a thrown value that is not an error', () => {
  expect(redactError('PIN 1234').message).toBe('Thrown string');
});
