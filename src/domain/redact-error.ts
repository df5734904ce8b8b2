const ERROR_CODE = /^[a-z][\w/.-]*$/i;
const STACK_FRAME = /^\s+at /;

function readErrorCode(error: Error): string {
  return 'code' in error && typeof error.code === 'string' && ERROR_CODE.test(error.code)
    ? error.code
    : '';
}

/** Keeps an error's class, code and stack frames. A message can hold a number or a secret. */
export function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`Thrown ${typeof thrown}`);
  }
  const redacted = new Error(`${thrown.name} ${readErrorCode(thrown)}`.trim());
  const frames = (thrown.stack ?? '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line) && !thrown.message.includes(line));
  redacted.stack = [`Error: ${redacted.message}`, ...frames].join('\n');
  return redacted;
}
