import { commandFormSchema, computerFormSchema } from './computer-forms';

const COMPUTER = { name: 'PC', mac: '02:1A:2B:3C:00:1E', ip: '192.168.178.30', agentPort: '8726' };
const COMMAND = { name: 'Backup', commandLine: 'backup', needsConfirmation: true };

test.each(['02:1a:2b:3c:00:1e', '02-1A-2B-3C-00-1E', '021a2b3c001e', ' 021a.2b3c.001e '])(
  'accepts the MAC address %j',
  mac => {
    expect(computerFormSchema.parse({ ...COMPUTER, mac }).mac).toBe('02:1A:2B:3C:00:1E');
  },
);

test('needs neither an IP address nor a port', () => {
  const settings = computerFormSchema.parse({ ...COMPUTER, ip: ' ', agentPort: '' });

  expect(settings).toMatchObject({ ip: undefined, agentPort: 8726 });
});

test('takes the port from a pasted address', () => {
  const settings = computerFormSchema.parse({ ...COMPUTER, ip: 'https://192.168.178.30:9000/' });

  expect(settings).toMatchObject({ ip: '192.168.178.30', agentPort: 9000 });
});

test.each([
  [{ name: ' ' }, 'validation.name'],
  [{ mac: '02:1A:2B:3C:00' }, 'computers.validation.mac'],
  [{ ip: '192.168.178.300' }, 'computers.validation.ip'],
  [{ agentPort: '70000' }, 'validation.port'],
])('rejects a computer with %j', (fields, expectedMessage) => {
  const { error } = computerFormSchema.safeParse({ ...COMPUTER, ...fields });

  expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
});

test.each([
  ['blank', '  ', 'computers.validation.commandLine'],
  ['in two lines', 'cd build\ndel *', 'computers.validation.singleLine'],
  ['too long', 'x'.repeat(8001), 'validation.tooLong'],
])('rejects a command that is %s', (_, commandLine, expectedMessage) => {
  const { error } = commandFormSchema.safeParse({ ...COMMAND, commandLine });

  expect(error?.issues).toMatchObject([{ message: expectedMessage }]);
});
